import { SwitchRow } from '@/components/ui/switch-row';
import type { AlertKind } from '@/features/inbox/muted.repository';
import { useAlertSwitch } from '@/features/settings/hooks/use-alert-switch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function AlertSwitch({ kind }: { kind: AlertKind }): ReactNode {
  const { t } = useTranslation();
  const control = useAlertSwitch(kind);
  const words = t(`settings.notifications.kinds.${kind}`, {
    returnObjects: true
  });

  return <SwitchRow {...words} {...control} />;
}
