import { Field } from '@/components/ui/field';
import { DraftPage } from '@/features/drafts/components/draft-page';
import { ProgrammeFooter } from '@/features/programmes/components/programme-footer';
import { WeekList } from '@/features/programmes/components/week-list';
import { editsThrough } from '@/features/programmes/draft-edits.utils';
import { useProgrammeActions } from '@/features/programmes/hooks/use-programme-actions';
import {
  useProgrammeDraft,
  type ProgrammeSource
} from '@/features/programmes/hooks/use-programme-draft';
import { templatesById } from '@ironcue/domain/programmes/draft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ProgrammePage({
  notice,
  ...source
}: ProgrammeSource & { notice?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { programmeId, stored, storedTemplates } = source;
  const open = useProgrammeDraft(source);
  const { draft, unsaved, nameError, edit } = open;
  const templates = templatesById(storedTemplates, draft.templates);
  const actions = useProgrammeActions(source, open, templates);

  return (
    <DraftPage
      kind="programmes"
      isNew={programmeId === null}
      {...{ stored, unsaved, actions }}
      size={t('programmes.weeks', { count: draft.weeks.length })}
      footer={
        <ProgrammeFooter
          saved={stored !== null && !unsaved}
          actions={actions}
        />
      }
    >
      {notice}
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
    </DraftPage>
  );
}
