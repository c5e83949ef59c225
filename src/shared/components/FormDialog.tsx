import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { getFailure, type FailureCode } from '../api/failures';
import { useAsyncAction } from '../hooks/useAsyncAction';
import type { ButtonProps } from './Button';
import Dialog from './Dialog';

interface FormDialogProps<Values extends FieldValues, Output> {
  title: string;
  message?: string;
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  confirm: Pick<ButtonProps, 'label' | 'variant' | 'isDisabled'>;
  cancelLabel?: string;
  /** Receives the parsed values. The dialog closes if it resolves, and shows the failure if not. */
  onSubmit(values: Output): Promise<unknown>;
  onClose(): void;
  children(form: UseFormReturn<Values, unknown, Output> & { submit(): void }): ReactNode;
}

/** These failures are shown under their field. Any other is shown in a banner. */
const FIELD_NAMES_BY_FAILURE_CODE: Partial<Record<FailureCode, string>> = {
  DUPLICATE_NAME: 'name',
  ALREADY_MEMBER: 'email',
};

export default function FormDialog<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  confirm,
  onSubmit,
  children,
  ...dialogProps
}: FormDialogProps<Values, Output>) {
  const { t } = useTranslation();
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
      dialogProps.onClose();
    } catch (error) {
      const { code } = getFailure(error);
      const fieldName = FIELD_NAMES_BY_FAILURE_CODE[code] as Path<Values> | undefined;
      if (!fieldName) throw error;
      form.setError(fieldName, { message: t(`errors.${code}`) }, { shouldFocus: true });
    }
  }

  const submit = useAsyncAction(() => form.handleSubmit(submitValues)());
  return (
    <Dialog
      {...dialogProps}
      confirm={{ ...confirm, isLoading: submit.isRunning, onPress: submit.run }}
      failure={submit.failure}
    >
      {children({ ...form, submit: submit.run })}
    </Dialog>
  );
}
