import { Labelled } from '@/components/ui/field';
import { Segments } from '@/components/ui/segments';
import { UNITS, type Units } from '@ironcue/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function UnitsChoice(props: {
  value: Units;
  onChange(units: Units): void;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <Labelled label={t('settings.units')}>
      <Segments
        label={t('settings.units')}
        options={UNITS}
        labelOf={units => t(`units.${units}`)}
        {...props}
      />
    </Labelled>
  );
}
