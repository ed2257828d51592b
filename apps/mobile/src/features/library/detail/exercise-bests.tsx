import { ListRow, Ruled } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { bestLinesOf } from '@/features/library/detail/best-lines.utils';
import { formatRecentDate } from '@/lib/date-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import { useToday } from '@/lib/use-clock';
import { useUnits } from '@/providers/account-context';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { Performance } from '@ironcue/domain/training/performance';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  exercise: Exercise;
  performances: Performance[];
  onOpen: (sessionId: string) => void;
}

export function ExerciseBests({
  exercise,
  performances,
  onOpen
}: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const lines = bestLinesOf(performances, exercise, useUnits());

  if (lines.length === 0) {
    return null;
  }

  return (
    <Section label={t('library.detail.bests')}>
      <Ruled>
        {lines.map(({ label, value, set, localDate, sessionId }) => (
          <ListRow
            key={label}
            icon={Trophy}
            iconTone="ember-ink"
            title={label}
            detail={joinDetails(set, formatRecentDate(localDate, today))}
            value={value}
            onPress={() => onOpen(sessionId)}
          />
        ))}
      </Ruled>
    </Section>
  );
}
