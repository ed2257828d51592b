import type { LocalStore, StoreQuery } from '@/db/store.types';
import { currentExercises } from '@/features/library/library.repository';
import type { Cutoff } from '@/features/logging/editor-context';
import type { NewBlocks } from '@ironcue/domain/logging/block-edits';
import { shownEffort } from '@ironcue/domain/logging/measures';
import {
  lastTimeAfter,
  prefillRows,
  setsByBlock
} from '@ironcue/domain/logging/prefill';
import { newSet } from '@ironcue/domain/logging/set-edits';
import type { Slot, Targets } from '@ironcue/domain/records/plan';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { Bests } from '@ironcue/domain/training/bests';
import { byStart } from '@ironcue/domain/training/performance';
import { blocksOf, type BlockWithSets } from '@ironcue/domain/training/workout';
import type { Units } from '@ironcue/domain/units';
import { randomUUID } from 'expo-crypto';

/** What the user's history says of one exercise. */
interface TrackRecord {
  /** Its done sets in the latest session that had it, block by block. */
  lastTime: SetEntry[][];
  bests: Bests;
}

async function readTrackRecord(
  { history, workouts }: LocalStore,
  exerciseId: string,
  before?: Cutoff
): Promise<TrackRecord> {
  const standing = await history.standing(exerciseId);
  const lastId = before
    ? (await history.performances(exerciseId)).findLast(
        each => each.sessionId !== before.sessionId && byStart(each, before) < 0
      )?.sessionId
    : standing?.lastSessionId;
  const last = lastId ? await workouts.get(lastId) : null;

  return {
    lastTime: setsByBlock(last ? blocksOf(last) : [], exerciseId),
    bests: standing?.bests ?? {}
  };
}

export function trackRecordQuery(
  exerciseId: string,
  before?: Cutoff
): StoreQuery<TrackRecord> {
  return {
    key: ['track-record', exerciseId, before],
    topics: ['history'],
    read: store => readTrackRecord(store, exerciseId, before)
  };
}

interface Request {
  sessionId: string;
  units: Units;
  slots: (Slot & { plan: Targets | null })[];
  /** The workout's blocks above the new ones. */
  above?: BlockWithSets[];
  /** For a past workout, whose rows start ticked. */
  before?: Cutoff;
}

/** New blocks with their rows, prefilled from the plan (percentages resolved), else from last time. */
export async function prepareBlocks(
  store: LocalStore,
  { sessionId, units, slots, above = [], before }: Request
): Promise<NewBlocks> {
  const records = await Promise.all(
    slots.map(({ exerciseId }) => readTrackRecord(store, exerciseId, before))
  );
  const shown = [...above];
  const made: NewBlocks = { blocks: [], sets: [] };

  slots.forEach(
    ({ exerciseId, restSeconds, supersetGroup, note, plan }, index) => {
      const { lastTime, bests } = records[index]!;
      const block = {
        id: randomUUID(),
        exerciseId,
        restSeconds,
        supersetGroup,
        note,
        plan
      };
      const exercise = currentExercises(store).get(exerciseId);
      const earlier = setsByBlock(shown, exerciseId);
      const sets = prefillRows({
        plan,
        units,
        previous: lastTimeAfter(earlier, lastTime)[0] ?? [],
        above: earlier.flat().at(-1),
        oneRepMaxKg: bests.est1RM?.value
      }).map((row, order) =>
        newSet({ ...row, ...(exercise && shownEffort(row, exercise)) }, block, {
          id: randomUUID(),
          sessionId,
          order,
          completed: Boolean(before)
        })
      );

      shown.push({ ...block, sets });
      made.blocks.push(block);
      made.sets.push(...sets);
    }
  );

  return made;
}
