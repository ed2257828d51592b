import { splitAt } from '@ironcue/domain/import/cells/text';
import { FileRefusal } from '@ironcue/domain/import/notices';
import type {
  ExerciseMatch,
  ImportRecords,
  Pace,
  Reading
} from '@ironcue/domain/import/reading.types';
import { stampOf } from '@ironcue/domain/import/timing';
import { hiddenMeasures } from '@ironcue/domain/import/tracking';
import { LIMITS } from '@ironcue/domain/limits';
import type { Measure } from '@ironcue/domain/logging/measures';
import type { Block } from '@ironcue/domain/records/session';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import { LONG_AGO } from '@ironcue/domain/sync/conflicts';
import { roundTo } from '@ironcue/domain/units';

const SYMBOLS = { weight: 'kg', reps: '×', seconds: 's', metres: 'm' };

/** A set keeps a value that its exercise has no field for; the note shows it. */
function noteOf(block: Block, sets: SetEntry[], hidden: Measure[]): string {
  if (hidden.length === 0) {
    return block.note;
  }

  const lines = sets
    .filter(({ blockId }) => blockId === block.id)
    .flatMap((set, index) => {
      const values = hidden
        .filter(measure => set[measure])
        .map(measure => `${roundTo(set[measure]!, 2)} ${SYMBOLS[measure]}`);

      return values.length > 0 ? `#${index + 1} ${values.join(', ')}` : [];
    });

  return splitAt([block.note, ...lines].join('\n').trim(), LIMITS.note)[0];
}

/** What to store, given a match for each of the reading's exercises. */
export async function recordsOf(
  reading: Reading,
  matches: ExerciseMatch[],
  pace?: Pace
): Promise<ImportRecords> {
  if (reading.unanswered.length > 0) {
    throw new FileRefusal('unanswered');
  }

  const targets = new Map(
    matches.map(({ logged, match, custom }) => [
      logged.key,
      {
        exerciseId: (match ?? custom).id,
        hidden: hiddenMeasures(logged, match ?? custom)
      }
    ])
  );
  const workouts: ImportRecords['workouts'] = [];

  for (const { session, sets } of reading.workouts) {
    workouts.push({
      updatedAt: stampOf(session.localDate),
      session: {
        ...session,
        blocks: session.blocks.map(block => {
          const { exerciseId, hidden } = targets.get(block.exerciseId)!;

          return { ...block, exerciseId, note: noteOf(block, sets, hidden) };
        })
      },
      sets: sets.map(set => ({
        ...set,
        exerciseId: targets.get(set.exerciseId)!.exerciseId
      }))
    });
    await pace?.(workouts.length / reading.workouts.length);
  }

  return {
    exercises: matches
      .filter(({ match }) => !match)
      .map(({ custom: { id, ...data } }) => ({
        id,
        // Not its first use, which differs between overlapping exports.
        updatedAt: LONG_AGO,
        data
      })),
    workouts
  };
}
