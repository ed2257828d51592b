import { useOfferUpdate } from '@/features/assignments/hooks/use-offer-update';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { useStoredTemplate } from '@/features/templates/hooks/use-stored-template';
import { storeTemplate } from '@/features/templates/templates.repository';
import { useStore } from '@/providers/account-context';
import {
  reviseTemplate,
  type TemplateChange
} from '@ironcue/domain/templates/from-workout';
import type { Workout } from '@ironcue/domain/training/workout';

interface OfferedRevision {
  name: string;
  changes: TemplateChange[];
  apply(): Promise<void>;
}

/** Null if the workout has no template, or no longer; undefined until that is known. */
export function useTemplateRevision(
  workout: Workout
): OfferedRevision | null | undefined {
  const store = useStore();
  const offerUpdate = useOfferUpdate();
  const { trackingOf } = useExerciseIndex();
  const template = useStoredTemplate(workout.session.templateId);

  if (!template) {
    return template;
  }

  const { id, name } = template;
  const { items, changes } = reviseTemplate(template, workout, trackingOf);

  return {
    name,
    changes,
    async apply() {
      await storeTemplate(store, id, { name, items });
      void offerUpdate({ templateId: id });
    }
  };
}
