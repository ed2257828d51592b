import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { PageHeader } from '@/components/ui/headers';
import { showActions } from '@/components/ui/menu';
import { Screen } from '@/components/ui/screen';
import { NothingHere } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { ProgrammeFooter } from '@/features/programmes/components/programme-footer';
import { WeekList } from '@/features/programmes/components/week-list';
import { editsThrough } from '@/features/programmes/draft-edits.utils';
import { useProgrammeActions } from '@/features/programmes/hooks/use-programme-actions';
import {
  useProgrammeDraft,
  type ProgrammeSource
} from '@/features/programmes/hooks/use-programme-draft';
import { joinDetails } from '@/lib/number-format.utils';
import { templatesById } from '@ironcue/domain/programmes/draft';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileX from 'lucide-react-native/icons/file-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ProgrammePage(source: ProgrammeSource): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { programmeId, stored, storedTemplates } = source;
  const open = useProgrammeDraft(source);
  const { draft, unsaved, nameError, edit } = open;
  const templates = templatesById(storedTemplates, draft.templates);
  const actions = useProgrammeActions(source, open, templates);
  const deleted = programmeId !== null && stored === null;
  const title = t(programmeId ? 'programmes.editor.title' : 'programmes.new');

  function openMenu(name: string): Promise<void> {
    return showActions(name, [
      {
        label: t('templates.editor.duplicate'),
        detail: unsaved ? t('programmes.editor.duplicateUnsaved') : undefined,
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
          message={t('programmes.editor.gone')}
          action={{
            label: t('programmes.editor.goBack'),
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
            t('programmes.weeks', { count: draft.weeks.length }),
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
        <ProgrammeFooter
          saved={stored !== null && !unsaved}
          actions={actions}
        />
      }
    >
      {deleted && (
        <Card variant="caution" role="alert" className="mx-4 mt-4">
          <Text variant="small">{t('programmes.editor.goneUnsaved')}</Text>
        </Card>
      )}
      <Field
        label={t('programmes.editor.name')}
        placeholder={t('programmes.editor.nameExample')}
        enterKeyHint="done"
        className="px-4 pt-4 pb-2"
        value={draft.name}
        error={nameError}
        onChangeText={name => edit(now => ({ ...now, name }))}
      />
      <WeekList
        weeks={draft.weeks}
        templates={templates}
        edits={editsThrough(edit)}
      />
    </Screen>
  );
}
