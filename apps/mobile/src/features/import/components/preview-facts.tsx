import { Card } from '@/components/ui/card';
import { Figures } from '@/components/ui/figures';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useImportFlow } from '@/features/import/hooks/use-import-flow';
import {
  formatCounts,
  formatDateRange
} from '@/features/import/import-format.utils';
import type { Preview } from '@/features/import/import.types';
import { gainOf } from '@/features/import/preview.utils';
import { formatNumber, joinDetails } from '@/lib/number-format.utils';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function PreviewFacts({ preview }: { preview: Preview }): ReactNode {
  const { t } = useTranslation();
  const { show } = useImportFlow();
  const { file, answers, source, totals, skipped, deletedWorkouts } = preview;
  const gain = gainOf(preview);
  const here = totals.workouts - (gain.sessions ?? 0) - deletedWorkouts;
  const answered = file.questions.flatMap(({ about }) => answers[about] ?? []);
  const counts = { ...totals, skipped: skipped.length };

  return (
    <View className="gap-3">
      <View>
        <Text role="heading" variant="heading">
          {t('importing.preview.from', { source })}
        </Text>
        <Text tone="quiet">{formatDateRange(totals)}</Text>
      </View>
      <Figures
        figures={(['workouts', 'sets', 'skipped'] as const).map(name => ({
          label: t(`importing.preview.${name}`),
          value: formatNumber(counts[name])
        }))}
      />
      <Card variant="rows">
        <Ruled>
          <ListRow
            icon={Plus}
            title={t('importing.preview.gain')}
            detail={formatCounts(gain) || t('importing.preview.noGain')}
          />
          {here > 0 && (
            <ListRow
              icon={CheckCheck}
              title={t('importing.preview.here')}
              detail={t('importing.preview.hereDetail', { count: here })}
            />
          )}
          {deletedWorkouts > 0 && (
            <ListRow
              icon={Trash}
              title={t('importing.preview.deleted')}
              detail={t('importing.preview.deletedDetail', {
                count: deletedWorkouts
              })}
            />
          )}
          {answered.length > 0 && (
            <ListRow
              icon={Ruler}
              title={t('importing.preview.readAs')}
              detail={joinDetails(
                ...answered.map(answer => t(`importing.answers.${answer}`))
              )}
              onPress={() => show({ name: 'asking', file, answers })}
            />
          )}
        </Ruled>
      </Card>
    </View>
  );
}
