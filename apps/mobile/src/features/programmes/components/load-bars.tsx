import { classes } from '@/lib/classes.utils';
import type { Week } from '@ironcue/domain/programmes/weeks';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Each week's heaviest load as a bar. Say the values in text beside it. */
export function LoadBars({ weeks }: { weeks: Week[] }): ReactNode {
  const bars = weeks.map(({ deload, days }) => ({
    deload,
    load: Math.max(...days.map(({ loadPercent }) => loadPercent))
  }));
  const peak = Math.max(...bars.map(({ load }) => load));

  return (
    <View aria-hidden className="h-16 flex-row items-end gap-0.5">
      {bars.map(({ deload, load }, index) => (
        <View
          key={index}
          className={classes(
            'flex-1 rounded-[3px] border-t-2',
            deload ? 'border-rest bg-rest-tint' : 'border-ember bg-ember-tint'
          )}
          style={{ height: `${(load / peak) * 100}%` }}
        />
      ))}
    </View>
  );
}
