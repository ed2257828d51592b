import type { Version } from '@test/simulation/ledger';

/** Each kind's value for one set, and the score by which sets are compared. */
function scoresOf({ weight, reps }, assisted: boolean) {
  const estimate = weight * (1 + reps / 30);

  return [
    ['maxReps', reps, reps],
    assisted && ['maxWeight', weight, -weight],
    !assisted && weight > 0 && ['maxWeight', weight, weight],
    !assisted && weight > 0 && reps <= 12 && ['est1RM', estimate, estimate]
  ].filter(Boolean);
}

export function describeBest({ exerciseId, kind, value, sessionId }) {
  return `${exerciseId} ${kind} ${value.toFixed(3)} in ${sessionId}`;
}

/** Personal bests from the bare records, without any of the product's code. */
export function recountBests(records: Map<string, Version>) {
  const bests = new Map();
  const counted = [...records.values()]
    .filter(({ resource, data }) => resource === 'sets' && data?.completed)
    .map(({ data: set }) => ({
      set,
      session: records.get(`sessions/${set.sessionId}`)?.data
    }))
    .filter(({ session }) => session?.state === 'finished')
    .filter(({ set }) => set.kind !== 'warmup' && set.reps > 0)
    .map(({ set, session }) => ({ set, at: session.startedAt + set.sessionId }))
    .sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at));

  for (const { set } of counted) {
    const { exerciseId, sessionId } = set;
    const { tracking } = records.get(`exercises/${exerciseId}`)?.data ?? {};

    for (const [kind, value, score] of scoresOf(set, tracking === 'assisted')) {
      const key = `${exerciseId} ${kind}`;

      if (score > (bests.get(key)?.score ?? -Infinity) + 1e-6) {
        bests.set(key, { exerciseId, kind, value, sessionId, score });
      }
    }
  }

  return [...bests.values()].map(describeBest).sort();
}
