import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { openConfirmEmail } from '@/features/auth/components/email-sheets';
import { useLostLogs } from '@/features/auth/hooks/use-lost-logs';
import { useUser } from '@/providers/account-context';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** For someone who has signed up again because a restore lost their account. */
export function LostLogOffer(): ReactNode {
  const { t } = useTranslation();
  const { emailConfirmed } = useUser();
  const { found, bringing, bringBack } = useLostLogs();

  return (
    found && (
      <Card variant="caution">
        <Text weight="semibold">{t('auth.lostLog.title')}</Text>
        <Text variant="small">{t('auth.lostLog.message')}</Text>
        <Button
          variant="outline"
          label={t(
            emailConfirmed ? 'auth.lostLog.action' : 'auth.lostLog.confirmFirst'
          )}
          busy={bringing}
          onPress={emailConfirmed ? bringBack : openConfirmEmail}
        />
      </Card>
    )
  );
}
