import { holdsActiveSession, workoutOf } from '@/db/bundle';
import { readBundle, type Follower } from '@/db/records';
import type { Values } from '@/db/values';
import { compareText } from '@ironcue/domain/collections';
import type { Workout } from '@ironcue/domain/training/workout';

/** The keys that may hold an active session. The records have the last word. */
const NOTE_KEY = 'notes/active';

export interface ActiveSessions extends Follower {
  latest(): Promise<Workout | null>;
  note(keys: string[]): Promise<void>;
}

export function createActiveSessions(values: Values): ActiveSessions {
  async function noted(): Promise<string[]> {
    return (await values.read<string[]>(NOTE_KEY)) ?? [];
  }

  async function note(keys: string[]): Promise<void> {
    const known = await noted();
    const added = keys.filter(key => !known.includes(key));

    if (added.length > 0) {
      await values.write(NOTE_KEY, [...known, ...added]);
    }
  }

  async function find(): Promise<Map<string, Workout>> {
    const found = new Map<string, Workout>();

    for (const key of await noted()) {
      const workout = workoutOf(await readBundle(values, key));

      if (workout?.session.state === 'active') {
        found.set(key, workout);
      }
    }

    return found;
  }

  return {
    note,
    async latest() {
      const [latest] = [...(await find()).values()].sort(
        ({ session: a }, { session: b }) =>
          compareText(b.startedAt, a.startedAt) || compareText(b.id, a.id)
      );

      return latest ?? null;
    },
    prepare: revisions =>
      note(
        revisions
          .filter(({ after }) => holdsActiveSession(after))
          .map(({ key }) => key)
      ),
    async follow(revisions, topics) {
      const touched = revisions.some(
        ({ before, after, dataChanged }) =>
          dataChanged && [before, after].some(holdsActiveSession)
      );

      if (touched) {
        topics.add('active');
      }

      const active = await find();

      if (active.size < (await noted()).length) {
        await values.write(NOTE_KEY, [...active.keys()]);
      }
    }
  };
}
