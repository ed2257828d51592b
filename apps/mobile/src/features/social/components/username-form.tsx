import { FormField } from '@/components/ui/form-field';
import { SubmitButton } from '@/components/ui/submit-button';
import { useCheckedForm } from '@/lib/use-checked-form';
import { friendRequestSchema } from '@ironcue/domain/social/friendship';
import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';

interface Props {
  label: string;
  hint?: string;
  action: string;
  variant?: 'solid' | 'danger';
  onSubmit(username: string): Promise<void>;
}

export function UsernameForm({
  action,
  variant,
  onSubmit,
  ...field
}: Props): ReactNode {
  const form = useCheckedForm(
    friendRequestSchema,
    { username: '' },
    ({ username }) => onSubmit(username)
  );

  return (
    <>
      <FormField
        {...field}
        control={form.control}
        name="username"
        icon={AtSign}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={action} variant={variant} />
    </>
  );
}
