import { COLLECTIONS, dataFor } from '@test/simulation/edits/collections';
import { intentOf, type Edit, type Hand } from '@test/simulation/edits/edit';
import { aSession, aSet } from '@test/support/records';

const RECEIPT = 'import';
const LOGGED_AT = '2024-05-01T10:00:00.000Z';

/** One of two editions of the same file: the later has other weights and a set fewer. */
function fileFor(hand: Hand) {
  const weights = hand.value % 2 ? [45, 120] : [100, 105, 90];
  const workouts = ['imported-0', 'imported-1'].map(sessionId => [
    intentOf(
      'sessions',
      aSession({
        id: sessionId,
        name: hand.owner,
        origin: 'imported',
        startedAt: LOGGED_AT
      })
    ),
    ...weights.map((weight, order) =>
      intentOf(
        'sets',
        aSet({
          id: `${sessionId}.${order}`,
          exerciseId: order ? 'squat' : 'imported',
          sessionId,
          order,
          weight
        })
      )
    ),
    intentOf('heart-rate-chunks', {
      id: `${sessionId}.0`,
      sessionId,
      startedAt: LOGGED_AT,
      samples: '03c'
    })
  ]);
  const others = COLLECTIONS.map(resource => ({
    resource,
    id: 'imported',
    data: dataFor(resource, { ...hand, step: 0, value: 0 })
  }));

  return { workouts, others };
}

export const IMPORT_EDITS = {
  async import(hand) {
    const { workouts, others } = fileFor(hand);
    const known = await hand.store.workouts.ids();

    await hand.store.bulk.add(
      [...workouts.flat(), ...others].map(record => ({
        ...record,
        updatedAt: LOGGED_AT
      })),
      { receipt: RECEIPT }
    );

    return workouts
      .filter(([session]) => !known.includes(session.id))
      .flat()
      .filter(({ resource }) => resource !== 'heart-rate-chunks');
  },

  async undoImport({ store }) {
    await store.bulk.undo(RECEIPT, { inUse: async () => new Set() });

    return [];
  }
} satisfies Record<string, Edit>;
