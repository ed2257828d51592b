import { keepDraft } from '@/features/history/drafts.repository';
import { saveRevision } from '@/features/history/history.repository';
import { openRevision } from '@/features/history/opening.repository';
import { hasChanges } from '@ironcue/domain/history/revision';
import { patchSet } from '@ironcue/domain/logging/set-edits';
import { runNightly } from '@server/jobs';
import { withServer } from '@test/mobile/sync/support';
import { assign, inDays, link, saveTemplate } from '@test/support/coaching';
import { expect, it } from 'vitest';

const signUp = withServer();

/** A client who missed three sets of Squat at 100 kg, unless told otherwise. */
async function missed(items = [{}]) {
  const { server, account, phone } = await signUp();
  const trainer = await server.createAccount({ role: 'trainer' });
  const date = inDays(-2);

  await link(trainer, account);

  const [{ id }] = await assign(trainer, account, {
    templateId: await saveTemplate(trainer, { items }),
    dueDate: date
  });

  await runNightly(server.context);
  await phone.syncOnce();

  return {
    account,
    phone,
    subject: { date, assignmentId: id },
    status: async () => (await account.get(`/assignments/${id}`)).body.status,
    open: subject =>
      openRevision(phone.store, subject, { now: new Date(), units: 'kg' })
  };
}

it('completes a missed assignment with a past workout, filled from its plan', async () => {
  const { account, phone, subject, status, open } = await missed();
  const revision = await open(subject);
  const [, second, third] = revision.workout.sets;
  const workout = patchSet(
    patchSet(revision.workout, second.id, { reps: 4 }),
    third.id,
    { completed: false }
  );

  expect([await status(), hasChanges(revision)]).toEqual(['missed', false]);

  await saveRevision(phone.store, { ...revision, workout });
  await phone.syncOnce();

  expect(await status()).toBe('done');
  expect((await account.get('/sessions')).body.items).toMatchObject([
    { name: 'Legs', localDate: subject.date }
  ]);
  expect((await account.get('/sets')).body.items).toMatchObject([
    { weight: 100, reps: 5 },
    { weight: 100, reps: 4 }
  ]);
});

it('ticks no set whose weight is unknown, and stores only those then filled in', async () => {
  const { phone, subject, open } = await missed([{ targetWeight: null }]);
  const revision = await open(subject);
  const { session, sets } = revision.workout;
  const filled = { weight: 40, completed: true };

  expect(sets.map(({ completed }) => completed)).toEqual([false, false, false]);

  await saveRevision(phone.store, {
    ...revision,
    workout: patchSet(revision.workout, sets[0].id, filled)
  });

  expect((await phone.store.workouts.get(session.id)).sets).toMatchObject([
    filled
  ]);
});

it('keeps its draft apart from another of the same day', async () => {
  const { phone, subject, open } = await missed();
  const day = { date: subject.date };
  const other = await open(day);

  await keepDraft(phone.store, day, other);

  const assigned = await open(subject);

  await keepDraft(phone.store, subject, assigned);

  expect(assigned.workout.sets).toHaveLength(3);
  expect([await open(day), await open(subject)]).toEqual([other, assigned]);
});
