import { Labelled } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { classes } from '@/lib/classes.utils';
import { problemText } from '@/lib/failure.utils';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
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
    <Labelled
      label={label}
      error={error?.message && problemText(error.message)}
    >
      <Touchable
        aria-label={t('library.form.chosen', { label, value: shown })}
        className={classes(
          'min-h-12 flex-row items-center gap-2 rounded-input border bg-surface px-3.5 py-2',
          error ? 'border-alert' : 'border-line'
        )}
        onPress={async () => onChange((await choose(label, value)) ?? value)}
      >
        <Text tone={chosen ? 'ink' : 'quiet'} className="flex-1">
          {shown}
        </Text>
        <Icon glyph={ChevronDown} tone="quiet" size={18} />
      </Touchable>
    </Labelled>
  );
}
