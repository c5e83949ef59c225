import { useController } from 'react-hook-form';
import type { View } from 'react-native';
import { useScrollIntoView } from '../../../shared/hooks/useScrollIntoView';
import type { VisitForm } from './useVisitForm';

/**
 * A field whose control takes no keyboard focus. Give `registerView` to the view around it: when
 * it is the first invalid field on submit, that view scrolls into view.
 */
export function useChoiceField(
  { control }: VisitForm,
  name: 'typeId' | 'purposeId' | 'departmentId',
) {
  const scrollIntoView = useScrollIntoView();
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    error: fieldState.error?.message,
    onChange: field.onChange,
    registerView: (view: View | null) => {
      if (view) field.ref({ focus: () => scrollIntoView(view) });
    },
  };
}
