import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { LoadingRows } from '@/components/ui/states';
import { ProgrammePage } from '@/features/programmes/components/programme-page';
import { useProgrammeSource } from '@/features/programmes/hooks/use-programme-draft';
import type { ScreenProps } from '@/lib/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ProgrammeEditorScreen({
  route
}: ScreenProps<'ProgrammeEditor'>): ReactNode {
  const { t } = useTranslation();
  const source = useProgrammeSource(route.params?.programmeId ?? null);

  return source ? (
    <ProgrammePage key={source.id} {...source} />
  ) : (
    <Screen header={<PageHeader title={t('programmes.editor.title')} />}>
      <LoadingRows />
    </Screen>
  );
}
