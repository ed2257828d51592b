import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import type { CheckedForm } from '@/lib/use-checked-form';
import type { ReactNode } from 'react';

interface Props {
  label: string;
  variant?: 'solid' | 'danger';
  form: Pick<CheckedForm<never>, 'submit' | 'busy' | 'failure'>;
}

export function SubmitButton({ form, ...look }: Props): ReactNode {
  return (
    <>
      <ErrorText>{form.failure}</ErrorText>
      <Button {...look} busy={form.busy} onPress={form.submit} />
    </>
  );
}
