import { ListRow } from '@/components/ui/list-row';
import { askToConfirm } from '@/components/ui/question';
import { attempt, toast } from '@/components/ui/toast';
import { useProfileChanges } from '@/features/auth/hooks/use-profile';
import type { Profile } from '@ironcue/domain/accounts/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function RoleRow({ to }: { to: Profile['role'] }): ReactNode {
  const { t } = useTranslation();
  const profile = useProfileChanges();
  const { action, detail, done, ...question } = t(`trainer.role.${to}`, {
    returnObjects: true
  });

  async function change(): Promise<void> {
    if (
      await askToConfirm({ ...question, confirm: t('trainer.role.confirm') })
    ) {
      await profile.update({ role: to });
      toast(done);
    }
  }

  return (
    <ListRow title={action} detail={detail} onPress={() => attempt(change)} />
  );
}
