import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { formatTargets } from '@/features/logging/targets-format.utils';
import { useUnits } from '@/providers/account-context';
import { atLoad } from '@ironcue/domain/programmes/load';
import type { TemplateData } from '@ironcue/domain/records/template';
import { itemsInOrder } from '@ironcue/domain/templates/draft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const SHOWN = 5;

interface Props {
  template: TemplateData;
  loadPercent: number;
}

/** A template's first exercises as they would be assigned at a load. */
export function LoadPreview({ template, loadPercent }: Props): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { exerciseOf, trackingOf } = useExerciseIndex();
  const items = itemsInOrder(atLoad(template, loadPercent, units, trackingOf));

  return (
    <Card className="gap-1.5 bg-page">
      <Text weight="semibold">{template.name}</Text>
      {items.slice(0, SHOWN).map(item => (
        <View
          key={item.order}
          className="flex-row flex-wrap justify-between gap-x-3"
        >
          <Text variant="small">{exerciseOf(item.exerciseId).name}</Text>
          <Text variant="small" tone="quiet" tabular>
            {formatTargets(item, exerciseOf(item.exerciseId), units)}
          </Text>
        </View>
      ))}
      {items.length > SHOWN && (
        <Text variant="small" tone="quiet">
          {t('templates.offer.more', { more: items.length - SHOWN })}
        </Text>
      )}
    </Card>
  );
}
