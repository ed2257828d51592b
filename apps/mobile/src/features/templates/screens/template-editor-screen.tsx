import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { LoadingRows } from '@/components/ui/states';
import { TemplatePage } from '@/features/templates/components/template-page';
import { useStoredTemplate } from '@/features/templates/hooks/use-stored-template';
import { useKeptDraft } from '@/features/templates/hooks/use-template-draft';
import type { ScreenProps } from '@/lib/routes';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function TemplateEditorScreen({
  route
}: ScreenProps<'TemplateEditor'>): ReactNode {
  const { t } = useTranslation();
  const templateId = route.params?.templateId ?? null;
  const [newId] = useState(() => randomUUID());
  const id = templateId ?? newId;
  const stored = useStoredTemplate(id);
  const kept = useKeptDraft(templateId);

  if (stored === undefined || kept === undefined) {
    return (
      <Screen header={<PageHeader title={t('templates.editor.title')} />}>
        <LoadingRows />
      </Screen>
    );
  }

  return (
    <TemplatePage key={templateId} {...{ id, templateId, stored, kept }} />
  );
}
