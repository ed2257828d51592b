import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function StepScreen({
  fileName,
  ...props
}: ComponentProps<typeof Screen> & { fileName?: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen
      header={<PageHeader title={t('importing.title')} subtitle={fileName} />}
      {...props}
    />
  );
}
