import { pickDate } from '@/components/calendar/date-picker';
import type { DateBounds } from '@/components/calendar/month-grid';
import { PickerField } from '@/components/ui/picker-field';
import { formatDate } from '@/lib/date-format.utils';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';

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
  async function choose(): Promise<void> {
    const picked = await pickDate({ title: label, value, ...bounds });

    if (picked) {
      onChange(picked);
    }
  }

  return (
    <PickerField
      {...{ label, hint, error }}
      value={formatDate(value, 'full')}
      icon={Calendar}
      onPress={choose}
    />
  );
}
