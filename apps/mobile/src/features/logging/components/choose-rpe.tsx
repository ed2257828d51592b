import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { openSheet } from '@/components/ui/sheet.store';
import { Text } from '@/components/ui/text';
import { formatNumber } from '@/lib/number-format.utils';
import { t } from 'i18next';
import { View } from 'react-native';

const RATINGS = [
  [5, 6, 6.5, 7, 7.5],
  [8, 8.5, 9, 9.5, 10]
];

/** Null clears the rating; undefined if dismissed. */
export function chooseRpe(
  current: number | null
): Promise<number | null | undefined> {
  const title = t('logging.set.rpe');

  return openSheet<number | null>({
    title,
    render: close => (
      <>
        <Text tone="quiet">{t('logging.set.rpeHelp')}</Text>
        <View role="radiogroup" aria-label={title} className="gap-2">
          {RATINGS.map(line => (
            <View key={line[0]} className="flex-row gap-2">
              {line.map(rpe => (
                <Chip
                  key={rpe}
                  role="radio"
                  label={formatNumber(rpe)}
                  selected={rpe === current}
                  className="flex-1 px-0"
                  onPress={() => close(rpe)}
                />
              ))}
            </View>
          ))}
        </View>
        {current !== null && (
          <Button
            variant="outline"
            label={t('logging.set.noRpe')}
            onPress={() => close(null)}
          />
        )}
      </>
    )
  });
}
