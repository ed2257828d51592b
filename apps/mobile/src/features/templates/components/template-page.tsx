import { Button } from '@/components/ui/button';
import { DraftPage } from '@/features/drafts/components/draft-page';
import { TemplateEditor } from '@/features/templates/components/template-editor';
import { useTemplateActions } from '@/features/templates/hooks/use-template-actions';
import {
  useTemplateDraft,
  type DraftSource
} from '@/features/templates/hooks/use-template-draft';
import { useUser } from '@/providers/account-context';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The editor, with what saves its draft as the template `id`. */
export function TemplatePage({
  id,
  ...source
}: DraftSource & { id: string }): ReactNode {
  const { t } = useTranslation();
  const open = useTemplateDraft(source);
  const actions = useTemplateActions(id, open, source.templateId !== null);
  const { role } = useUser();
  const { templateId, stored } = source;
  const { draft, unsaved, nameError, edit } = open;
  const assign = {
    label: t(
      role === 'trainer'
        ? 'assignments.assign.title'
        : 'assignments.assign.template.own'
    ),
    detail: unsaved ? t('assignments.assign.savesFirst') : undefined,
    icon: CalendarPlus,
    run: actions.assign
  };

  return (
    <DraftPage
      kind="templates"
      isNew={templateId === null}
      {...{ stored, unsaved, actions }}
      size={t('counts.exercises', { count: draft.items.length })}
      menu={[assign]}
      footer={
        <View className="flex-row gap-2">
          <Button
            variant={stored && !unsaved ? 'outline' : 'solid'}
            className="flex-1"
            label={t('common.save')}
            onPress={actions.save}
          />
          <Button
            variant={stored && !unsaved ? 'solid' : 'outline'}
            className="flex-1"
            icon={Play}
            label={t('templates.editor.start')}
            onPress={actions.start}
          />
        </View>
      }
    >
      <TemplateEditor {...{ draft, nameError, edit }} />
    </DraftPage>
  );
}
