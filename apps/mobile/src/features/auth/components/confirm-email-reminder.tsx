import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { openConfirmEmail } from '@/features/auth/components/email-sheets';
import { useUser } from '@/providers/account-context';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ConfirmEmailReminder(): ReactNode {
  const { t } = useTranslation();
  const { emailConfirmed, role } = useUser();
  const reader = role === 'trainer' ? role : 'others';

  return (
    !emailConfirmed && (
      <Card variant="rows">
        <ListRow
          icon={Mail}
          iconTone="caution"
          title={t('auth.confirm.title')}
          detail={t(`auth.confirm.why.${reader}`)}
          onPress={openConfirmEmail}
        />
      </Card>
    )
  );
}
