import { FormField, type FormFieldProps } from '@/components/ui/form-field';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export function InviteCodeField<Values extends FieldValues, Parsed>(
  props: FormFieldProps<Values, Parsed>
): ReactNode {
  const { t } = useTranslation();

  return (
    <FormField
      hint={t('trainer.code.hint')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
