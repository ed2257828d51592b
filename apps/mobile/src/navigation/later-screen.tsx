import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { Awaited, later, type AwaitedProps, type Parts } from '@/later/later';
import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function AwaitedScreen({ retry }: AwaitedProps): ReactNode {
  const { t } = useTranslation();
  const needsBack = useNavigationState(({ type }) => type === 'stack');

  return (
    <Screen
      header={needsBack && <PageHeader title={t('common.appName')} />}
      className="px-0"
    >
      <Awaited retry={retry} />
    </Screen>
  );
}

export function laterScreen<Name extends keyof Parts>(name: Name): Parts[Name] {
  return later(name, AwaitedScreen);
}
