import type { ReactNode } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Dialog, type Question } from './Dialog';
import type { Wording } from './failures';
import { FormFailure } from './FormFailure';
import { useSubmit } from './useSubmit';

interface Props<Values extends FieldValues, Output> extends Question {
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit(values: Output): Promise<unknown>;
  onClose(): void;
  wording?: Wording;
  children: ReactNode;
}

/** Closes once `onSubmit` resolves. If that rejects, it stays open with what was typed, and says why. */
export function FormDialog<Values extends FieldValues, Output>({
  form,
  onSubmit,
  onClose,
  wording,
  children,
  ...question
}: Props<Values, Output>) {
  const { isSubmitting } = useFormState({ control: form.control });
  const submit = useSubmit(
    form,
    async values => {
      await onSubmit(values);
      onClose();
    },
    wording,
  );
  return (
    <Dialog
      {...question}
      loading={isSubmitting}
      onConfirm={submit}
      onCancel={onClose}
    >
      {children}
      <FormFailure control={form.control} />
    </Dialog>
  );
}
