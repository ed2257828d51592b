import { createDraftStore } from '@/features/history/draft.store';
import { keepDraft, readDraft } from '@/features/history/drafts.repository';
import {
  removeWorkout,
  saveRevision
} from '@/features/history/history.repository';
import { beginRevision } from '@ironcue/domain/history/revision';
import { patchSet } from '@ironcue/domain/logging/set-edits';
import { openTestStore, started, workoutNamed } from '@test/mobile/db/support';
import { expect, it } from 'vitest';

const SUBJECT = { sessionId: 'past' };

const weigh = weight => workout => patchSet(workout, 'past.0', { weight });

async function openEditor() {
  const { store, storage } = await openTestStore();

  await store.workouts.create(workoutNamed('past', [{}, { completed: false }]));

  const stored = await store.workouts.get('past');
  const draft = createDraftStore(beginRevision(stored, false), revision =>
    keepDraft(store, SUBJECT, revision)
  ).getState();

  return {
    store,
    storage,
    stored,
    draft,
    save: () => draft.close(revision => saveRevision(store, revision))
  };
}

it('keeps a draft through a kill, half-typed time included, and stores none of it', async () => {
  const { storage, stored, draft } = await openEditor();

  await Promise.all([draft.edit(weigh(110)), draft.type({ end: '19:' })]);

  const { store } = await openTestStore(storage);

  expect(await readDraft(store, SUBJECT)).toMatchObject({
    details: { end: '19:' },
    workout: { sets: [{ weight: 110 }] }
  });
  expect(await store.workouts.get('past')).toEqual(stored);
});

it('drops a draft whose changes were taken back, and no other', async () => {
  const { store, stored, draft } = await openEditor();

  await keepDraft(store, { date: '2026-01-01' }, beginRevision(stored, false));
  await draft.edit(weigh(110));
  await draft.edit(weigh(100));

  expect(await readDraft(store, SUBJECT)).toBeUndefined();
  expect(await readDraft(store, { date: '2026-01-01' })).toBeDefined();
});

it('keeps the draft when saving fails, and none once it is saved', async () => {
  const { store, draft, save } = await openEditor();

  await draft.edit(weigh(110));
  await expect(
    draft.close(() => Promise.reject(new Error('Full')))
  ).rejects.toThrow('Full');
  expect(await readDraft(store, SUBJECT)).toBeDefined();

  await save();
  await draft.edit(weigh(120));
  expect(await readDraft(store, SUBJECT)).toBeUndefined();
});

it('moves the month and the bests with the date, and leaves the active workout alone', async () => {
  const { store, draft, save } = await openEditor();

  await store.workouts.create(started('now'));

  const active = await store.workouts.active();

  await draft.edit(weigh(110));
  await draft.type({ date: '2026-02-20' });
  await save();

  expect(await store.history.months()).toEqual(['2026-02']);
  expect(
    (await store.history.standings()).get('squat').bests.maxWeight
  ).toMatchObject({ value: 110, achievedAt: '2026-02-20T17:00:00.000Z' });
  expect(await store.workouts.active()).toEqual(active);
});

it('saves a workout that was changed and deleted while it was being edited', async () => {
  const { store, draft, save } = await openEditor();
  const stored = await store.workouts.update('past', workout =>
    patchSet(workout, 'past.1', { completed: true })
  );

  await draft.edit(weigh(110));
  await store.workouts.remove('past');
  await save();

  expect((await store.workouts.get('past')).sets).toEqual(
    weigh(110)(stored).sets
  );
});

it('undoes a delete with every set, the unticked one too', async () => {
  const { store, stored } = await openEditor();
  const undo = await removeWorkout(store, 'past');

  expect(await store.history.months()).toEqual([]);
  await undo();
  expect((await store.workouts.get('past')).sets).toEqual(stored.sets);
});

it('undoes a delete without writing over a workout that is already back', async () => {
  const { store } = await openEditor();
  const { session } = await store.workouts.get('past');
  const undo = await removeWorkout(store, 'past');

  await store.workouts.create({
    session: { ...session, note: 'Written since' },
    sets: []
  });
  await undo();

  expect((await store.workouts.get('past')).session.note).toBe('Written since');
});
