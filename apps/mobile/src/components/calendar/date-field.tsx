import { pickDate } from '@/components/calendar/date-picker';
import type { DateBounds } from '@/components/calendar/month-grid';
import { Labelled } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { classes } from '@/lib/classes.utils';
import { formatDate } from '@/lib/date-format.utils';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props extends DateBounds {
  label: string;
  /** A plain date. */
  value: string;
  hint?: string;
  error?: string;
  onChange(date: string): void;
}

export function DateField({
  label,
  value,
  hint,
  error,
  onChange,
  ...bounds
}: Props): ReactNode {
  const { t } = useTranslation();
  const date = formatDate(value, 'full');

  async function choose(): Promise<void> {
    const picked = await pickDate({ title: label, value, ...bounds });

    if (picked) {
      onChange(picked);
    }
  }

  return (
    <Labelled label={label} hint={hint} error={error}>
      <Touchable
        aria-label={t('history.calendar.field', { label, date })}
        className={classes(
          'min-h-12 flex-row items-center gap-2 rounded-input border bg-surface px-3.5',
          error ? 'border-alert' : 'border-line'
        )}
        onPress={choose}
      >
        <Text className="flex-1">{date}</Text>
        <Icon glyph={Calendar} tone="quiet" size={18} />
      </Touchable>
    </Labelled>
  );
}
