import { Text } from '@/components/ui/text';
import { StrengthCard } from '@/features/progress/components/strength-card';
import { usePerformances } from '@/features/progress/hooks/use-performances';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  exerciseId: string;
  heading?: ReactNode;
  /** Follows the card and waits for it, so that nothing jumps down. */
  children?: ReactNode;
}

/** The user's own trend card of one exercise, or nothing if it has no history. */
export function ExerciseTrend({
  exerciseId,
  heading,
  children
}: Props): ReactNode {
  const { t } = useTranslation();
  const history = usePerformances(exerciseId);

  if (!history?.performances.length) {
    return null;
  }

  return (
    <>
      <StrengthCard
        {...history}
        heading={
          heading ?? (
            <Text weight="semibold" className="py-3">
              {t('progress.strength.trend')}
            </Text>
          )
        }
      />
      {children}
    </>
  );
}
