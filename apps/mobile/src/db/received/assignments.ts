import { workoutKey } from '@/db/bundle';
import type { ShelvedRecords } from '@/db/received/shelved-records';
import { readBundle } from '@/db/records';
import type { Assignments } from '@/db/store.types';
import type { Values } from '@/db/values';
import type { Assignment } from '@ironcue/domain/coaching/assignment';
import { compareText } from '@ironcue/domain/collections';
import { monthOf } from '@ironcue/domain/dates';

/** The session on this device that completes an assignment. */
export type FinishOf = (assignmentId: string) => Promise<string | undefined>;

export function createAssignments(
  shelved: ShelvedRecords<Assignment>,
  values: Values,
  finishOf: FinishOf
): Assignments {
  /** The device's own sessions are newer than what the server last said of them. */
  async function asKnownHere(assignment: Assignment): Promise<Assignment> {
    const sessionId = await finishOf(assignment.id);

    if (sessionId) {
      return sessionId === assignment.sessionId
        ? assignment
        : { ...assignment, status: 'done', sessionId };
    }

    const held = assignment.sessionId
      ? await readBundle(values, workoutKey(assignment.sessionId))
      : [];

    return held.some(({ resource, data }) => resource === 'sessions' && !data)
      ? { ...assignment, status: 'pending', sessionId: null }
      : assignment;
  }

  return {
    async between(from, to = '9999-12-31') {
      const months = (await shelved.shelves())
        .map(([month]) => month)
        .filter(month => month >= monthOf(from) && month <= monthOf(to));

      return Promise.all(
        (await shelved.read(months))
          .filter(({ dueDate }) => dueDate >= from && dueDate <= to)
          .sort(
            (a, b) =>
              compareText(a.dueDate, b.dueDate) || compareText(a.id, b.id)
          )
          .map(asKnownHere)
      );
    },
    any: async () => (await shelved.shelves()).length > 0,
    async get(id) {
      const assignment = await shelved.get(id);

      return assignment && asKnownHere(assignment);
    }
  };
}
