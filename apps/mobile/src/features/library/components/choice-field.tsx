import { PickerField } from '@/components/ui/picker-field';
import { problemText } from '@/lib/failure.utils';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface Props<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Parsed
> {
  control: Control<Values, unknown, Parsed>;
  name: Name;
  label: string;
  placeholder?: string;
  describe: (value: NonNullable<FieldPathValue<Values, Name>>) => string;
  /** Undefined leaves the value as it is. */
  choose: (
    label: string,
    current: FieldPathValue<Values, Name>
  ) => Promise<FieldPathValue<Values, Name> | undefined>;
}

/** A form field whose value is chosen in a sheet. */
export function ChoiceField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Parsed
>({
  control,
  name,
  label,
  placeholder,
  describe,
  choose
}: Props<Values, Name, Parsed>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error }
  } = useController({ control, name });
  const chosen = value ? describe(value) : '';
  const shown = chosen || (placeholder ?? t('library.form.choose'));

  return (
    <PickerField
      label={label}
      value={shown}
      empty={!chosen}
      error={error?.message && problemText(error.message)}
      onPress={async () => onChange((await choose(label, value)) ?? value)}
    />
  );
}
