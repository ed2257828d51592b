import { RESOURCE_SCHEMAS } from '@ironcue/domain/sync/resources';
import type { Edit, Hand } from '@test/simulation/edits/edit';

const FIELDS = {
  exercises: (name, { value }) => ({
    name,
    primaryMuscle: 'lats',
    equipment: 'machine',
    tracking: value % 3 ? 'assisted' : 'weightReps'
  }),
  templates: name => ({
    name,
    items: [{ exerciseId: 'custom-0', order: 0, targetSets: 3, targetReps: 5 }]
  }),
  programmes: name => ({
    name,
    weeks: 1,
    days: [{ week: 1, day: 1, templateId: 'custom-0' }]
  }),
  'body-stats': (_name, { step }) => ({
    date: '2026-03-01',
    weightKg: 60 + step / 10
  })
};

export const COLLECTIONS = Object.keys(FIELDS);

export function dataFor(resource: string, hand: Hand) {
  return RESOURCE_SCHEMAS[resource].parse(
    FIELDS[resource](`${hand.owner} ${hand.step}`, hand)
  );
}

/** Both accounts and every resource use the same two ids, which must never meet. */
function targetOf({ store, pick, value }: Hand) {
  const resource = COLLECTIONS[value % COLLECTIONS.length];

  return {
    resource,
    id: `custom-${Number(pick > 3)}`,
    collection: store[resource] ?? store.bodyStats
  };
}

export const COLLECTION_EDITS = {
  async put(hand) {
    const { resource, id, collection } = targetOf(hand);
    const data = dataFor(resource, hand);

    await collection.put(id, data);

    return [{ resource, id, data }];
  },

  async remove(hand) {
    const { resource, id, collection } = targetOf(hand);

    await collection.remove(id);

    return [{ resource, id, data: null }];
  },

  /** The server keeps a built-in exercise's id to itself. */
  async putRefused(hand) {
    const data = dataFor('exercises', hand);

    await hand.store.exercises.put('deadlift', data);

    return [{ resource: 'exercises', id: 'deadlift', data }];
  }
} satisfies Record<string, Edit>;
