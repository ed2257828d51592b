import { FormField } from '@/components/ui/form-field';
import { openSheet } from '@/components/ui/sheet.store';
import { SubmitButton } from '@/components/ui/submit-button';
import { useSheetGuard } from '@/components/ui/use-sheet-guard';
import { useCheckedForm } from '@/lib/use-checked-form';
import { noteSchema } from '@ironcue/domain/fields';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { z } from 'zod';

const schema = z.object({ note: noteSchema });

interface Props {
  note: string;
  save(note: string): Promise<unknown>;
}

function NoteForm({ note, save }: Props): ReactNode {
  const form = useCheckedForm(schema, { note }, typed => save(typed.note));

  useSheetGuard(form.dirty);

  return (
    <>
      <FormField
        multiline
        autoFocus
        control={form.control}
        name="note"
        label={t('logging.exercise.note')}
      />
      <SubmitButton form={form} label={t('common.save')} />
    </>
  );
}

export async function openBlockNote(
  title: string,
  { note, save }: Props
): Promise<void> {
  await openSheet({
    title,
    variant: 'form',
    render: close => (
      <NoteForm note={note} save={typed => save(typed).then(() => close())} />
    )
  });
}
