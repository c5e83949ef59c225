import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { createVisitFormSchema, type VisitFormInput } from '../services/visitFormSchema';

export type VisitForm = ReturnType<typeof useVisitForm>;

export function useVisitForm(defaultValues: VisitFormInput) {
  return useForm({
    resolver: zodResolver(createVisitFormSchema()),
    defaultValues,
    mode: 'onTouched',
  });
}
