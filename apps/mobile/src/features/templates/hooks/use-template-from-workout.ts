import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { storeTemplate } from '@/features/templates/templates.repository';
import { problemText } from '@/lib/failure.utils';
import { useCheckedForm, type CheckedForm } from '@/lib/use-checked-form';
import { useStore } from '@/providers/account-context';
import { LIMITS } from '@ironcue/domain/limits';
import {
  templateSchema,
  type TemplateItem
} from '@ironcue/domain/records/template';
import { itemsFromWorkout } from '@ironcue/domain/templates/from-workout';
import type { Workout } from '@ironcue/domain/training/workout';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useState } from 'react';

const namingSchema = templateSchema.pick({ name: true });

interface TemplateFromWorkout {
  items: TemplateItem[];
  /** Why this workout cannot become a template. */
  obstacle: string | undefined;
  form: CheckedForm<{ name: string }>;
}

function obstacleFor(count: number): string | undefined {
  if (count > LIMITS.templateExercises) {
    return t('templates.offer.tooMany', {
      reason: problemText('template_exercises'),
      exercises: count
    });
  }

  return count === 0 ? t('templates.offer.nothing') : undefined;
}

export function useTemplateFromWorkout(
  workout: Workout,
  onSaved: () => void
): TemplateFromWorkout {
  const store = useStore();
  const { trackingOf } = useExerciseIndex();
  const [id] = useState(() => randomUUID());
  const items = itemsFromWorkout(workout, trackingOf);
  const form = useCheckedForm(
    namingSchema,
    { name: workout.session.name },
    async ({ name }) => {
      await storeTemplate(store, id, { name, items });
      onSaved();
    }
  );

  return { items, obstacle: obstacleFor(items.length), form };
}
