import type { Context } from '@server/context';
import {
  findWaiting,
  markMissed
} from '@server/features/assignments/missed.repository';
import { writeWithTrainers } from '@server/features/links/linked-write.service';
import { notify } from '@server/features/notifications/notifications.service';
import { dateIn } from '@server/lib/local-date';

/** Few enough that nobody's tick waits long for their counter. */
const USERS_AT_ONCE = 200;

/** The notice about one missed workout can be found again, should that turn out to be done. */
export function missedNoticeId(assignmentId: string): string {
  return `missed.${assignmentId}`;
}

function checkUsers(
  context: Context,
  userIds: string[],
  todayIn: (timeZone: string) => string
): Promise<number> {
  return writeWithTrainers(context, userIds, async (write, people) => {
    const days = people.map(({ userId, timeZone }) => ({
      userId,
      today: todayIn(timeZone)
    }));
    let total = 0;

    for (const { userId, trainerId, ...missed } of await markMissed(
      write.tx,
      days,
      write.now
    )) {
      const from = people.find(person => person.userId === userId)!;

      total += missed.count;
      write.tell(userId);

      if (trainerId && trainerId === from.link?.trainerId) {
        notify(context, write, {
          to: trainerId,
          from,
          event: { kind: 'workoutMissed', ...missed },
          id:
            missed.count === 1 ? missedNoticeId(missed.assignmentId) : undefined
        });
      }
    }

    return total;
  });
}

async function checkInTurn(
  context: Context,
  userIds: string[],
  todayIn: (timeZone: string) => string
): Promise<number> {
  let total = 0;

  for (let start = 0; start < userIds.length; start += USERS_AT_ONCE) {
    total += await checkUsers(
      context,
      userIds.slice(start, start + USERS_AT_ONCE),
      todayIn
    );
  }

  return total;
}

/** Marks what was due on a day that has ended where its owner lives, and counts it. Safe to run twice at once. */
export async function checkMissed(context: Context): Promise<number> {
  const now = context.clock.now();
  const dates = new Map<string, string>();

  function todayIn(timeZone: string): string {
    const today = dates.get(timeZone) ?? dateIn(timeZone, now);

    dates.set(timeZone, today);

    return today;
  }

  // No zone is a whole day ahead of UTC, so no later day has ended anywhere.
  const userIds = (await findWaiting(context.db, todayIn('UTC')))
    .filter(({ earliest, timeZone }) => earliest < todayIn(timeZone))
    .map(({ userId }) => userId);
  // A statement uses one core. Neighbours share a trainer's counter, and halves seldom do.
  const middle = Math.max(USERS_AT_ONCE, Math.ceil(userIds.length / 2));
  const [first, second] = await Promise.all([
    checkInTurn(context, userIds.slice(0, middle), todayIn),
    checkInTurn(context, userIds.slice(middle), todayIn)
  ]);

  return first + second;
}
