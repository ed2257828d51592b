import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { attempt } from '@/components/ui/toast';
import { shareOutside } from '@/features/sharing/components/share-sheet';
import { useEditWorkout } from '@/features/workout/hooks/use-workout';
import { useSyncState } from '@/providers/account-context';
import { isOwnFinish } from '@ironcue/domain/coaching/assignment';
import { withSession } from '@ironcue/domain/lifecycle/finish';
import type { Workout } from '@ironcue/domain/training/workout';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function WorkoutSharing({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation();
  const { session } = workout;
  const edit = useEditWorkout(session.id);
  const waiting = useSyncState(
    ({ phase, unsent }) => phase === 'offline' && unsent > 0
  );

  return (
    <Section label={t('social.sharing.title')}>
      <Card variant="rows">
        <Ruled>
          {isOwnFinish(session) && (
            <SwitchRow
              title={t('social.sharing.friends')}
              detail={t(`social.sharing.${waiting ? 'offline' : 'seen'}`)}
              on={session.shared}
              onChange={shared =>
                attempt(() => edit(current => withSession(current, { shared })))
              }
            />
          )}
          <ListRow
            aria-label={t('social.sharing.outside')}
            title={t('social.sharing.outside')}
            detail={t('social.sharing.outsideDetail')}
            trailing={<Icon glyph={Share} tone="quiet" />}
            onPress={() => attempt(() => shareOutside(workout))}
          />
        </Ruled>
      </Card>
    </Section>
  );
}
