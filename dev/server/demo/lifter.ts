import { bodyStatRecords } from '@dev/server/demo/body-stats';
import { trainingDays } from '@dev/server/demo/calendar';
import {
  openDemoAccount,
  pushRecords,
  type DemoTarget
} from '@dev/server/demo/demo-account';
import { templateRecord } from '@dev/server/demo/routine';
import { UPPER_LOWER } from '@dev/server/demo/upper-lower';
import { DEMO_USERS } from '@dev/server/demo/users';
import { workoutRecords } from '@dev/server/demo/workouts';
import { localDateOf, shiftDate } from '@ironcue/domain/dates';

const WEEKS = 22;

export async function addLifter(target: DemoTarget): Promise<void> {
  const account = await openDemoAccount(target, DEMO_USERS.lifter, {
    displayName: 'Alex Moreno',
    username: 'alex.moreno'
  });
  const firstDate = shiftDate(localDateOf(new Date()), -7 * WEEKS);
  const days = trainingDays(firstDate, WEEKS, { deload: 8, holiday: 14 });

  await pushRecords(account, [
    ...UPPER_LOWER.map(templateRecord),
    ...days.flatMap((day, index) =>
      workoutRecords(UPPER_LOWER[index % UPPER_LOWER.length]!, day)
    ),
    ...bodyStatRecords(firstDate, WEEKS)
  ]);
}
