import type { DateBounds } from '@/components/calendar/month-grid';
import { openSheet } from '@/components/ui/sheet.store';
import { later } from '@/later/later';
import { monthOf } from '@ironcue/domain/dates';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

const MonthPager = later('MonthPager');

interface Choice extends DateBounds {
  /** A plain date; the picker opens on its month. */
  value: string;
}

function DatePicker({
  value,
  onPick,
  ...bounds
}: Choice & { onPick(date: string): void }): ReactNode {
  const [month, setMonth] = useState(monthOf(value));

  return (
    // As high as six weeks, so that the arrows stay under the thumb.
    <View className="min-h-[360px]">
      <MonthPager
        {...bounds}
        month={month}
        selected={value}
        onMonth={setMonth}
        onSelect={onPick}
      />
    </View>
  );
}

/** A plain date, or undefined if dismissed. */
export function pickDate({
  title,
  ...choice
}: Choice & { title: string }): Promise<string | undefined> {
  return openSheet<string>({
    title,
    render: close => <DatePicker {...choice} onPick={close} />
  });
}
