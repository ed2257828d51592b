import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { PageHeader } from '@/components/ui/headers';
import { showActions } from '@/components/ui/menu';
import { Screen } from '@/components/ui/screen';
import { NothingHere } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { TemplateEditor } from '@/features/templates/components/template-editor';
import { useTemplateActions } from '@/features/templates/hooks/use-template-actions';
import {
  useTemplateDraft,
  type DraftSource
} from '@/features/templates/hooks/use-template-draft';
import { joinDetails } from '@/lib/number-format.utils';
import { useUser } from '@/providers/account-context';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileX from 'lucide-react-native/icons/file-x';
import Play from 'lucide-react-native/icons/play';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The editor, with what saves its draft as the template `id`. */
export function TemplatePage({
  id,
  ...source
}: DraftSource & { id: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useTemplateDraft(source);
  const actions = useTemplateActions(id, open, source.templateId !== null);
  const { role } = useUser();
  const { templateId, stored } = source;
  const { draft, unsaved, nameError, edit } = open;
  const deleted = templateId !== null && stored === null;
  const title = t(
    templateId ? 'templates.editor.title' : 'templates.editor.newTitle'
  );

  function openMenu(name: string): Promise<void> {
    return showActions(name, [
      {
        label: t(
          role === 'trainer'
            ? 'assignments.assign.title'
            : 'assignments.assign.template.own'
        ),
        detail: unsaved ? t('assignments.assign.savesFirst') : undefined,
        icon: CalendarPlus,
        run: actions.assign
      },
      {
        label: t('templates.editor.duplicate'),
        detail: unsaved ? t('templates.editor.duplicateUnsaved') : undefined,
        icon: Copy,
        run: actions.duplicate
      },
      {
        label: t('common.delete'),
        icon: Trash2,
        danger: true,
        run: () => actions.remove(name)
      }
    ]);
  }

  if (deleted && !unsaved) {
    return (
      <Screen header={<PageHeader title={title} />}>
        <NothingHere
          className="grow"
          icon={FileX}
          message={t('templates.editor.gone')}
          action={{
            label: t('templates.editor.toToday'),
            onPress: () => navigation.goBack()
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      scroll={false}
      header={
        <PageHeader
          title={title}
          subtitle={joinDetails(
            t('counts.exercises', { count: draft.items.length }),
            unsaved && t('templates.editor.unsaved')
          )}
        >
          {stored && (
            <IconButton
              icon={Ellipsis}
              label={t('common.more')}
              onPress={() => openMenu(stored.name)}
            />
          )}
        </PageHeader>
      }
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
      {deleted && (
        <Card variant="caution" role="alert" className="mx-4 mt-4">
          <Text variant="small">{t('templates.editor.goneUnsaved')}</Text>
        </Card>
      )}
      <TemplateEditor {...{ draft, nameError, edit }} />
    </Screen>
  );
}
