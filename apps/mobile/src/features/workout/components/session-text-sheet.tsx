import { FormField } from '@/components/ui/form-field';
import { openSheet } from '@/components/ui/sheet.store';
import { SubmitButton } from '@/components/ui/submit-button';
import { useSheetGuard } from '@/components/ui/use-sheet-guard';
import { useEditWorkout } from '@/features/workout/hooks/use-workout';
import { useCheckedForm } from '@/lib/use-checked-form';
import { nameSchema, noteSchema } from '@ironcue/domain/fields';
import { withSession } from '@ironcue/domain/lifecycle/finish';
import type { Session } from '@ironcue/domain/records/session';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { z } from 'zod';

const SCHEMAS = {
  name: z.object({ text: nameSchema }),
  note: z.object({ text: noteSchema })
};

interface Props {
  session: Session;
  part: keyof typeof SCHEMAS;
  onSaved(): void;
}

function SessionTextForm({ session, part, onSaved }: Props): ReactNode {
  const edit = useEditWorkout(session.id);
  const form = useCheckedForm(
    SCHEMAS[part],
    { text: session[part] },
    async ({ text }) => {
      await edit(workout => withSession(workout, { [part]: text }));
      onSaved();
    }
  );

  useSheetGuard(form.dirty);

  return (
    <>
      <FormField
        autoFocus
        hideLabel
        control={form.control}
        name="text"
        label={t(`workout.${part}.field`)}
        placeholder={t(`workout.${part}.field`)}
        {...(part === 'note'
          ? { multiline: true }
          : { onSubmitEditing: form.submit })}
      />
      <SubmitButton label={t('common.save')} form={form} />
    </>
  );
}

export function editSessionText(
  session: Session,
  part: Props['part']
): Promise<void> {
  return openSheet({
    title: t(`workout.${part}.title`),
    variant: 'form',
    render: close => (
      <SessionTextForm session={session} part={part} onSaved={close} />
    )
  });
}
