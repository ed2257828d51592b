import { Chip } from '@/components/ui/chip';
import { Field, Labelled } from '@/components/ui/field';
import { openSheet } from '@/components/ui/sheet.store';
import { Text } from '@/components/ui/text';
import { LoadedBar } from '@/features/plates/components/loaded-bar';
import {
  usePlateCalculator,
  type Lifted
} from '@/features/plates/hooks/use-plate-calculator';
import { formatNumber, formatWeight } from '@/lib/number-format.utils';
import { useCrampedLayout } from '@/lib/use-cramped-layout';
import { useUnits } from '@/providers/account-context';
import { PLATE_SIZES, USUAL_BARS } from '@ironcue/domain/plates/gear';
import {
  stacksOf,
  type Loading,
  type Stack
} from '@ironcue/domain/plates/loading';
import type { Equipment } from '@ironcue/domain/records/exercise';
import { toKg, type Units } from '@ironcue/domain/units';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

function sideText(stacks: Stack[]): string {
  const plates = stacks.map(({ size, count }) =>
    count > 1
      ? t('plates.several', { count, size: formatNumber(size) })
      : formatNumber(size)
  );

  return plates.length > 0
    ? t('plates.perSide', { plates: plates.join(' + ') })
    : t('plates.emptyBar');
}

function withUnit(weight: number, units: Units): string {
  return formatWeight(toKg(weight, units), units);
}

function totalText({ total, difference }: Loading, units: Units): string {
  const miss = difference < 0 ? 'under' : 'over';

  return t(`plates.${difference === 0 ? 'exact' : miss}`, {
    total: withUnit(total, units),
    difference: withUnit(Math.abs(difference), units)
  });
}

function PlateCalculator(lifted: Lifted): ReactNode {
  const units = useUnits();
  const { targetField, barField, sizes, toggleSize, loading } =
    usePlateCalculator(lifted);
  const stacks = stacksOf(loading?.perSide ?? []);
  const entry = {
    unit: t(`units.${units}`),
    inputMode: 'decimal',
    selectTextOnFocus: true,
    className: useCrampedLayout() ? 'w-full' : 'flex-1'
  } as const;

  return (
    <>
      <View aria-live="polite">
        <LoadedBar stacks={stacks} />
        <View className="min-h-12">
          {loading && (
            <Text
              variant="subheading"
              weight="semibold"
              className="text-center"
            >
              {sideText(stacks)}
            </Text>
          )}
          <Text
            tone={loading?.difference ? 'caution' : 'quiet'}
            className="text-center"
          >
            {loading ? totalText(loading, units) : t('plates.prompt')}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Field label={t('plates.weight')} {...entry} {...targetField} />
        <Field label={t('plates.bar')} {...entry} {...barField} />
      </View>
      <Labelled label={t('plates.available')}>
        <View
          role="group"
          aria-label={t('plates.available')}
          className="flex-row flex-wrap gap-2"
        >
          {PLATE_SIZES[units].map(size => (
            <Chip
              key={size}
              role="checkbox"
              label={formatNumber(size)}
              aria-label={withUnit(size, units)}
              selected={sizes.includes(size)}
              className="w-1/6 grow px-0"
              onPress={() => toggleSize(size)}
            />
          ))}
        </View>
      </Labelled>
    </>
  );
}

export function hasPlates(equipment: Equipment): boolean {
  return equipment in USUAL_BARS;
}

export function openPlateCalculator(lifted: Lifted): Promise<void> {
  return openSheet({
    title: t('plates.title'),
    render: () => <PlateCalculator {...lifted} />
  });
}
