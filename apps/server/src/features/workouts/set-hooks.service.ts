import { LIMITS } from '@ironcue/domain/limits';
import { Refusal } from '@ironcue/domain/problems';
import type { SetData } from '@ironcue/domain/records/set-entry';
import type { WriteHooks } from '@server/features/sync/sync.types';
import { countSets } from '@server/features/workouts/workouts.repository';

export const setHooks: WriteHooks<SetData> = {
  parentOf: ({ sessionId }) => sessionId,

  touched: (_, changed) => ({
    sessionIds: [...changed.values()].flatMap(
      ({ data, parentId }) => data?.sessionId ?? parentId ?? []
    )
  }),

  async guard({ db, userId, stored }, writes) {
    const growing = writes.flatMap(({ id, data }) =>
      data && !stored.get(id)?.data ? data.sessionId : []
    );
    const counts =
      growing.length > 0
        ? await countSets(db, userId, growing)
        : new Map<string, number>();

    return ({ data }, before, after) => {
      const sessionId =
        before?.data?.sessionId ?? before?.parentId ?? data?.sessionId;

      if (sessionId === undefined) {
        return;
      }

      // Devices keep a set inside its session, where a moved one would show twice.
      if (data && data.sessionId !== sessionId) {
        throw new Refusal('set_moved', 'sessionId');
      }

      const growth =
        Number(Boolean(after.data)) - Number(Boolean(before?.data));
      const count = (counts.get(sessionId) ?? 0) + growth;

      if (count > LIMITS.sessionSets) {
        throw new Refusal('session_sets');
      }

      counts.set(sessionId, count);
    };
  }
};
