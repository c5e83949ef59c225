import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { createVisitFormSchema, type VisitFormInput } from '../services/visitFormSchema';

export type VisitForm = ReturnType<typeof useVisitForm>;

/** An error under the phone field would otherwise move a suggestion while it is being pressed. */
const ERROR_DELAY_MS = 500;

export function useVisitForm(defaultValues: VisitFormInput) {
  return useForm({
    resolver: zodResolver(createVisitFormSchema()),
    defaultValues,
    mode: 'onTouched',
    delayError: ERROR_DELAY_MS,
  });
}
