import { ListRow } from '@/components/ui/list-row';
import { bestLabel, formatBest } from '@/features/library/best-format.utils';
import { formatRecentDate } from '@/lib/date-format.utils';
import { formatSet, joinDetails } from '@/lib/number-format.utils';
import { useUnits } from '@/providers/account-context';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { PersonalBest } from '@ironcue/domain/training/bests';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

export interface BestsProps {
  bests: PersonalBest[];
  exerciseOf(id: string): Exercise;
  onOpenSession(sessionId: string): void;
}

interface Props extends Pick<BestsProps, 'onOpenSession'> {
  best: PersonalBest;
  exercise: Exercise;
  today: string;
  /** For a list with no heading that names the exercise. */
  named?: boolean;
}

export function BestRow({
  best,
  exercise,
  today,
  named,
  onOpenSession
}: Props): ReactNode {
  const units = useUnits();
  const kind = bestLabel(best.kind, exercise.tracking);
  const value = formatBest(best, exercise.tracking, units);
  const date = formatRecentDate(best.localDate, today);

  return (
    <ListRow
      aria-label={[exercise.name, kind, value, date].join(', ')}
      icon={named ? Trophy : undefined}
      iconTone="ember-ink"
      title={named ? exercise.name : kind}
      detail={joinDetails(
        named ? kind : formatSet(best, exercise, units),
        date
      )}
      value={value}
      trailing={named ? null : undefined}
      onPress={() => onOpenSession(best.sessionId)}
    />
  );
}
