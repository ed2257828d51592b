import { Text } from '@/components/ui/text';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { formatTargets } from '@/features/logging/targets-format.utils';
import { formatRest } from '@/features/rest/components/choose-rest';
import { useUnits } from '@/providers/account-context';
import type { TemplateChange } from '@ironcue/domain/templates/from-workout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function ChangeList({
  changes
}: {
  changes: TemplateChange[];
}): ReactNode {
  const { t } = useTranslation();
  const { exerciseOf } = useExerciseIndex();
  const units = useUnits();

  function describe(change: TemplateChange): {
    title: string;
    detail?: string;
  } {
    if (change.kind === 'order' || change.kind === 'supersets') {
      return { title: t(`templates.offer.${change.kind}`) };
    }

    const exercise = exerciseOf(change.item.exerciseId);
    const { name } = exercise;
    const after = formatTargets(change.item, exercise, units);

    switch (change.kind) {
      case 'added':
        return { title: t('templates.offer.added', { name }), detail: after };
      case 'removed':
        return { title: t('templates.offer.removed', { name }) };
      case 'targets':
        return {
          title: name,
          detail: t('templates.offer.change', {
            before: formatTargets(change.before, exercise, units),
            after
          })
        };
      case 'rest':
        return {
          title: t('templates.offer.rest', { name }),
          detail: t('templates.offer.change', {
            before: formatRest(change.before.restSeconds),
            after: formatRest(change.item.restSeconds)
          })
        };
    }
  }

  return (
    <View role="list" className="gap-2">
      {changes.map(describe).map(({ title, detail }, index) => (
        <View key={index} role="listitem">
          <Text weight="medium">{title}</Text>
          {detail ? (
            <Text variant="small" tone="quiet" tabular>
              {detail}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}
