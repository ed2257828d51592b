import { Card } from '@/components/ui/card';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { attempt } from '@/components/ui/toast';
import { useProfileChanges } from '@/features/auth/hooks/use-profile';
import { openJoinTrainer } from '@/features/trainer/components/join-sheet';
import { RoleRow } from '@/features/trainer/components/role-row';
import { SharingSwitches } from '@/features/trainer/components/sharing-switches';
import { TrainerRow } from '@/features/trainer/components/trainer-row';
import { useLeaveTrainer } from '@/features/trainer/hooks/use-trainer';
import { useUser } from '@/providers/account-context';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function CoachingSettings(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const profile = useProfileChanges();
  const leave = useLeaveTrainer();
  const { role, trainerId } = user;

  return (
    <Section label={t(trainerId ? 'trainer.yours' : 'trainer.title')}>
      <Card variant="rows">
        {trainerId ? (
          <Ruled>
            <TrainerRow trainerId={trainerId} />
            <SharingSwitches
              sharing={user}
              onChange={(name, on) =>
                attempt(() => profile.update({ [name]: on }))
              }
            />
            <ListRow
              title={t('trainer.unlink.action')}
              icon={Unlink}
              tone="alert"
              trailing={null}
              onPress={leave}
            />
          </Ruled>
        ) : (
          <Ruled>
            {role !== 'trainer' && (
              <ListRow
                title={t('trainer.code.join')}
                detail={t('trainer.code.joinDetail')}
                onPress={openJoinTrainer}
              />
            )}
            <RoleRow to={role === 'trainer' ? 'lifter' : 'trainer'} />
          </Ruled>
        )}
      </Card>
    </Section>
  );
}
