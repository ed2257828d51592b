import { askToConfirm } from '@/components/ui/question';
import { useSheetGuard } from '@/components/ui/use-sheet-guard';
import { saveExercise } from '@/features/library/library.repository';
import { useCheckedForm, type CheckedForm } from '@/lib/use-checked-form';
import { useStore } from '@/providers/account-context';
import { because } from '@ironcue/domain/problems';
import {
  exerciseSchema,
  MUSCLES,
  type Exercise,
  type Tracking
} from '@ironcue/domain/records/exercise';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { z } from 'zod';

const formSchema = exerciseSchema
  .omit({ aliases: true, archived: true })
  .extend({ primaryMuscle: z.enum(MUSCLES, because('muscle_required')) })
  .overwrite(details => ({
    ...details,
    secondaryMuscles: details.secondaryMuscles.filter(
      muscle => muscle !== details.primaryMuscle
    )
  }));

export type ExerciseForm = CheckedForm<
  z.input<typeof formSchema>,
  z.output<typeof formSchema>
>;

const BLANK = {
  name: '',
  secondaryMuscles: [],
  tracking: 'weightReps',
  instructions: ''
} satisfies Partial<Exercise>;

function askToRetrack(from: Tracking, to: Tracking): Promise<boolean> {
  return askToConfirm({
    title: t('library.retrack.title'),
    message: t('library.retrack.message', {
      from: t(`library.tracking.${from}.label`),
      to: t(`library.tracking.${to}.label`)
    }),
    confirm: t('library.retrack.confirm')
  });
}

/** Edits `start` if it has an id; otherwise makes a new exercise from it. */
export function useExerciseForm(
  start: Partial<Exercise>,
  onSaved: (saved: Pick<Exercise, 'id' | 'name'>) => void
): ExerciseForm {
  const store = useStore();
  const values = { ...BLANK, ...start, equipment: start.equipment ?? 'other' };

  const form = useCheckedForm(formSchema, values, async details => {
    const id = start.id ?? randomUUID();
    const tracking = start.tracking ?? details.tracking;

    if (
      tracking === details.tracking ||
      (await askToRetrack(tracking, details.tracking))
    ) {
      await saveExercise(store, id, details);
      onSaved({ id, name: details.name });
    }
  });

  useSheetGuard(form.dirty);

  return form;
}
