import {
  partsOf,
  sessionIn,
  workoutOf,
  type Bundle,
  type Entry
} from '@/db/bundle';
import type { Revision } from '@/db/draft';
import { LOCAL_KEYS } from '@/db/local-values';
import type { Follower } from '@/db/records';
import type { LocalValue } from '@/db/store.types';
import type { Values } from '@/db/values';
import { tickedSets } from '@ironcue/domain/lifecycle/finish';
import type { Workout } from '@ironcue/domain/training/workout';
import { workoutSchema } from '@ironcue/domain/training/workout-schema';
import { z } from 'zod';

/** Workouts with ticked sets, as they were here when another device's Discard or Delete arrived. */
export const DISCARDED_ELSEWHERE: LocalValue<Workout[]> = {
  key: 'discarded-elsewhere',
  schema: z.array(workoutSchema),
  initial: []
};

const KEY = LOCAL_KEYS + DISCARDED_ELSEWHERE.key;

function isHidden(bundle: Bundle): boolean {
  const data = sessionIn(bundle)?.data;

  return data === null || data?.state === 'discarded';
}

/** A workout whose Finish had synced was most likely deleted in full view. */
function mayBeUnseen({ data, unsent }: Entry<'sessions'>): boolean {
  return (
    data?.origin === 'logged' &&
    (data.state === 'active' || data.autoClosed || Boolean(unsent))
  );
}

function hiddenBy({ before, after }: Revision): Workout[] {
  const held =
    isHidden(after) &&
    !sessionIn(after)?.unsent &&
    !isHidden(before) &&
    workoutOf(before);

  return held && mayBeUnseen(sessionIn(before)!) && tickedSets(held) > 0
    ? [held]
    : [];
}

/** The other device may not have known of those sets, so the user is asked about them. */
export function noteDiscardsFromElsewhere(values: Values): Follower {
  async function replace(ids: string[], added: Workout[]): Promise<void> {
    if (ids.length > 0) {
      const noted = (await values.read<Workout[]>(KEY)) ?? [];
      const others = noted.filter(({ session }) => !ids.includes(session.id));

      if (added.length > 0 || others.length < noted.length) {
        await values.write(KEY, [...others, ...added]);
      }
    }
  }

  return {
    prepare(revisions) {
      const hidden = revisions.flatMap(hiddenBy);

      return replace(
        hidden.map(({ session }) => session.id),
        hidden
      );
    },
    follow(revisions, topics) {
      const back = revisions.filter(
        ({ before, after }) => isHidden(before) && !isHidden(after)
      );

      if (back.length + revisions.flatMap(hiddenBy).length > 0) {
        topics.add(`local:${DISCARDED_ELSEWHERE.key}`);
      }

      return replace(
        back.map(({ key }) => partsOf(key)[1]),
        []
      );
    }
  };
}
