import { formatTargets } from '@/features/logging/targets-format.utils';
import {
  formatSet,
  formatWeight,
  joinDetails
} from '@/lib/number-format.utils';
import { adjusted, type Proposal } from '@ironcue/domain/live/cues';
import { placeOf } from '@ironcue/domain/live/place';
import type { Training } from '@ironcue/domain/live/protocol';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { Workout } from '@ironcue/domain/training/workout';
import type { Units } from '@ironcue/domain/units';
import { t } from 'i18next';

/** A workout as one person reads it. */
export interface Reader {
  workout: Workout;
  units: Units;
  exerciseOf: (id: string) => Exercise;
}

/** "Squat, set 3: 105 kg × 5" or "Add Lunge: 3 × 8 · 20 kg". */
export function formatProposal(
  proposal: Proposal,
  { workout, units, exerciseOf }: Reader
): string {
  if (proposal.type === 'addExercise') {
    const { payload, exercise } = proposal;

    return t('live.proposal.add', {
      exercise: exercise.name,
      targets: formatTargets(payload, exercise, units)
    });
  }

  const { setId, weight, reps } = proposal.payload;
  const place = placeOf(workout, setId);

  if (!place) {
    return joinDetails(
      weight !== undefined && formatWeight(weight, units),
      reps !== undefined && t('counts.reps', { count: reps })
    );
  }

  const exercise = exerciseOf(place.block.exerciseId);

  return t(place.warmup ? 'live.proposal.warmup' : 'live.proposal.set', {
    exercise: exercise.name,
    number: place.number,
    set: formatSet(adjusted(place.set, proposal), exercise, units)
  });
}

/** "Squat · set 3 of 3". */
export function formatPlace(place: Training['place']): string {
  if (!place) {
    return t('live.place.starting');
  }

  const { exercise, done, warmup, number, of } = place;

  return joinDetails(
    exercise,
    done
      ? t('live.place.done')
      : t(warmup ? 'live.place.warmup' : 'live.place.set', { number, of })
  );
}
