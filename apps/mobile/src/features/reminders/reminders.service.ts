import { joinDetails } from '@/lib/number-format.utils';
import type { PushPayload } from '@/services/push/push';
import type { Services } from '@/services/services';
import type { Reminder } from '@ironcue/domain/coaching/reminders';
import { t } from 'i18next';

function payloadOf({ date, atMs, workouts }: Reminder): Required<PushPayload> {
  return {
    id: `due-${date}`,
    kind: 'reminder',
    title: t('reminders.due', { count: workouts.length }),
    body: joinDetails(...workouts),
    target: { screen: 'Today' },
    atMs
  };
}

function isSame(a: PushPayload, b: PushPayload): boolean {
  return a.id === b.id && a.body === b.body && a.atMs === b.atMs;
}

/** Makes the device's reminders these, touching only those that differ. */
export async function scheduleReminders(
  { push, clock }: Pick<Services, 'push' | 'clock'>,
  userId: string,
  reminders: Reminder[]
): Promise<void> {
  const wanted = reminders.map(payloadOf);
  const held = (await push.outstanding()).filter(
    delivery =>
      delivery.userId === userId && delivery.payload.kind === 'reminder'
  );

  for (const delivery of held) {
    if (!wanted.some(payload => isSame(payload, delivery.payload))) {
      await push.withdraw(delivery);
    }
  }

  for (const payload of wanted) {
    if (
      payload.atMs > clock.now().getTime() &&
      !held.some(delivery => isSame(payload, delivery.payload))
    ) {
      await push.send(userId, payload);
    }
  }
}
