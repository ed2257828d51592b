import { checkForNews } from '@/features/inbox/background-check.service';
import { localDateOf, shiftDate } from '@ironcue/domain/dates';
import { withPairs } from '@test/mobile/features/inbox/support';
import { assign, saveProgramme, saveTemplate } from '@test/support/coaching';
import { aWorkout } from '@test/support/records';
import { expect, it } from 'vitest';

const linkedPair = withPairs();
const TODAY = localDateOf(new Date());
const day = (days: number) => shiftDate(TODAY, days);
const morningOf = (days: number) => new Date(`${day(days)}T08:00`).getTime();

async function withWorkoutDue(days: number) {
  const { trainer, client, clientPhone: phone } = await linkedPair();
  const templateId = await saveTemplate(trainer);
  const [{ id }] = await assign(trainer, client, {
    templateId,
    dueDate: day(days)
  });

  return {
    trainer,
    client,
    phone,
    id,
    app: await phone.launch(),
    held: () => phone.push.held('reminder')
  };
}

it('follows a workout that is moved, joined by another and cancelled', async () => {
  const { trainer, client, id, app, held } = await withWorkoutDue(2);

  expect(held()).toMatchObject([
    { title: 'Workout due today', body: 'Legs', atMs: morningOf(2) }
  ]);

  await trainer.patch(`/assignments/${id}`, { dueDate: day(4) });
  await assign(trainer, client, {
    templateId: await saveTemplate(trainer, { name: 'Core' }),
    dueDate: day(4)
  });
  await app.settle();
  expect(held()).toMatchObject([
    { title: '2 workouts due today', atMs: morningOf(4) }
  ]);

  await trainer.delete(`/assignments/${id}`);
  await app.settle();
  expect(held()).toMatchObject([{ body: 'Core' }]);
});

it('drops a workout that is started or finished offline, and has it back if that is undone', async () => {
  const { phone, id, app, held } = await withWorkoutDue(2);
  const { workouts } = app.store;

  phone.network.setOnline(false);
  await workouts.create(
    aWorkout([{}], { id: 'begun', state: 'active', assignmentId: id })
  );
  await app.settle();
  expect(held()).toEqual([]);

  await workouts.remove('begun');
  await app.settle();
  expect(held()).toHaveLength(1);

  await workouts.create(aWorkout([{}], { assignmentId: id }));
  await app.settle();
  expect(held()).toEqual([]);
});

it('keeps three weeks of a daily programme scheduled, and rolls on while the app is closed', async () => {
  const { trainer, client, clientPhone: phone } = await linkedPair();
  const times = () => phone.push.held('reminder').map(({ atMs }) => atMs);
  const mornings = (from: number, length: number) =>
    Array.from({ length }, (_, index) => morningOf(from + index));

  await assign(trainer, client, {
    programmeId: await saveProgramme(trainer, await saveTemplate(trainer), {
      weeks: 12,
      onDays: [1, 2, 3, 4, 5, 6, 7]
    }),
    startDate: day(1)
  });
  phone.clock.set(`${day(1)}T09:00`);
  await (await phone.launch()).quit();
  expect(times()).toEqual(mornings(2, 20));

  phone.clock.set(`${day(5)}T09:00`);
  await checkForNews(phone);
  expect(times()).toEqual(mornings(5, 21));
  expect(phone.push.sent).toHaveLength(24);
});
