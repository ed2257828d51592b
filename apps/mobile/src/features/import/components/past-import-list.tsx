import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useUndoImport } from '@/features/import/hooks/use-undo-import';
import { formatCounts } from '@/features/import/import-format.utils';
import {
  pastImportsQuery,
  type PastImport
} from '@/features/import/past-imports';
import { formatRecentDate } from '@/lib/date-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import { useToday } from '@/lib/use-clock';
import { useStoreQuery } from '@/providers/store-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function PastImportList(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const imports = useStoreQuery(pastImportsQuery) ?? [];
  const undo = useUndoImport();

  function detailOf({ workouts, sets, date }: PastImport): string {
    return joinDetails(
      formatCounts({ sessions: workouts, sets }),
      formatRecentDate(date, today)
    );
  }

  if (imports.length === 0) {
    return null;
  }

  return (
    <Section label={t('importing.past.title')}>
      <Card variant="rows">
        <Ruled>
          {imports.map(({ past, status }) => (
            <ListRow
              key={past.receipt}
              title={past.fileName}
              detail={
                status === 'added'
                  ? detailOf(past)
                  : t(`importing.past.${status}`)
              }
              detailTone={status === 'added' ? 'quiet' : 'caution'}
              trailing={
                <Button
                  compact
                  variant="link"
                  className="-mr-3"
                  label={t('common.undo')}
                  aria-label={t('importing.undo.named', {
                    fileName: past.fileName
                  })}
                  onPress={() => undo(past)}
                />
              }
            />
          ))}
        </Ruled>
      </Card>
    </Section>
  );
}
