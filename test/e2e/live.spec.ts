import { expect } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  heading,
  sheet,
  tab,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { banner, group, openBothSides, say } from '@test/e2e/support/live';
import { addExercise, finishWorkout, logSet } from '@test/e2e/support/workout';
import { createAccount } from '@test/support/api-client';
import { link } from '@test/support/coaching';
import { openSocket } from '@test/support/live';

const SENT = 'Messages and suggestions';
const SUGGESTS = 'Your trainer suggests';

test('acceptance 8: a logged set shows on the Live Monitor within 3 s', async ({
  server,
  account,
  openDevice
}) => {
  const trainer = await createAccount(server.url, { role: 'trainer' });

  await link(trainer, account, { allowLive: true });

  const [phone, monitor] = await Promise.all([
    openDevice(account),
    openDevice(trainer)
  ]);

  await tab(monitor, 'Clients').click();
  await button(phone, 'Start empty workout').click();
  await addExercise(phone, 'Squat');
  await button(monitor, 'Watch Sam live · Squat · set 1 of 1').click();
  await logSet(phone, 'Squat', 1, 100, 5);
  await expect(text(monitor, '100 kg × 5')).toBeVisible({ timeout: 3000 });

  await expect(text(monitor, /^Resting 1:[0-3]\d$/)).toBeVisible();
  await button(phone, /^\+30/).click();
  await expect(text(monitor, /^Resting 1:[45]\d$/)).toBeVisible();
  await button(phone, 'Skip').click();
  await expect(text(monitor, /^Resting/)).toBeHidden();

  await finishWorkout(phone);
  await expect(heading(monitor, 'Workout finished')).toBeVisible();
  await button(monitor, 'Back').click();
  await expect(heading(monitor, 'Clients')).toBeVisible();
  await expect(heading(monitor, 'Training now')).toBeHidden();
});

test('a suggestion applies only when accepted, in each person’s units', async ({
  server,
  openDevice
}) => {
  const { phone, monitor } = await openBothSides(server, openDevice, {
    profile: { units: 'lb' }
  });

  async function suggest(step: string) {
    await button(monitor, step).click();
    await button(monitor, 'Suggest').click();
  }

  await suggest('Increase weight');
  await expect(banner(phone, SUGGESTS)).toContainText(
    'Squat, set 1: 225.97 lb × 5'
  );
  await expect(group(monitor, SENT)).toContainText(
    'Squat, set 1: 102.5 kg × 5Waiting'
  );
  await expect(field(phone, 'Squat set 1 weight')).toHaveValue('220.46');
  await button(phone, 'Accept').click();
  await expect(field(phone, 'Squat set 1 weight')).toHaveValue('225.97');
  await expect(field(phone, 'Squat set 2 weight')).toHaveValue('220.46');
  await expect(group(monitor, 'Next set')).toContainText('Accepted');

  await suggest('Decrease reps');
  await button(phone, 'Decline').click();
  await expect(group(monitor, 'Next set')).toContainText('Declined');
  await expect(field(phone, 'Squat set 1 reps')).toHaveValue('5');

  await suggest('Increase reps');
  await expect(banner(phone, SUGGESTS)).toBeVisible();
  await checkbox(phone, 'Squat set 1 done').click();
  await expect(banner(phone, SUGGESTS)).toBeHidden();
  await expect(group(monitor, SENT)).toContainText('102.5 kg × 6Expired');
});

test('a proposed exercise shows wherever the client has scrolled, and ignores a stray tap', async ({
  server,
  openDevice
}) => {
  const sets = Array.from({ length: 20 }, () => ({}));
  const { phone, monitor } = await openBothSides(server, openDevice, { sets });

  await button(phone, 'Add set').scrollIntoViewIfNeeded();
  await phone.evaluate(() =>
    new MutationObserver((_, observer) => {
      const accept = document.querySelector('[aria-label="Accept"]');

      if (accept) {
        observer.disconnect();
        setTimeout(() => accept.click(), 100);
      }
    }).observe(document.body, { childList: true, subtree: true })
  );

  await button(monitor, 'Add exercise').click();
  await field(sheet(monitor), 'Search exercises').fill('Deadlift');
  await button(sheet(monitor), 'Deadlift').first().click();
  await field(sheet(monitor), /^Weight/).fill('90');
  await button(sheet(monitor), 'Suggest').click();

  await expect(button(phone, 'Accept')).toBeEnabled();
  await expect(banner(phone, SUGGESTS)).toBeInViewport({ ratio: 1 });
  await expect(banner(phone, SUGGESTS)).toContainText(
    /Add Deadlift: 3.×.\d+\s+·\s+90.kg/
  );
  await expect(group(phone, 'Deadlift')).toBeHidden();
  await button(phone, 'Accept').click();
  await expect(field(phone, 'Deadlift set 3 weight')).toHaveValue('90');
  await expect(text(monitor, 'Deadlift')).toBeVisible();
  await expect(group(monitor, SENT)).toContainText('Accepted');
});

test('what is sent with no signal arrives later, once', async ({
  server,
  openDevice
}) => {
  const { phone, monitor } = await openBothSides(server, openDevice);

  await button(monitor, 'Increase weight').click();
  await button(monitor, 'Suggest').click();
  await expect(banner(phone, SUGGESTS)).toBeVisible();

  await phone.context().setOffline(true);
  await expect(button(phone, 'Live coaching is offline')).toHaveText('Offline');
  await say(monitor, '<b>Chest up</b>');
  await button(phone, 'Accept').click();
  await expect(banner(phone, SUGGESTS)).toBeHidden();
  await checkbox(phone, 'Squat set 1 done').click();

  await monitor.context().setOffline(true);
  await expect(text(monitor, 'Offline')).toBeVisible();
  await phone.context().setOffline(false);
  await expect(text(phone, '<b>Chest up</b>')).toHaveCount(1);
  await button(phone, 'Got it').click();

  await monitor.context().setOffline(false);
  await expect(text(monitor, '102.5 kg × 5')).toBeVisible();
  await expect(group(monitor, SENT)).toContainText(/Read.*Accepted/);

  await phone.reload();
  await expect(button(phone, 'Your trainer is watching')).toBeVisible();
  await expect(text(phone, '<b>Chest up</b>')).toBeHidden();
});

test('the client stops sharing a workout, and shares it again', async ({
  server,
  openDevice
}) => {
  const { phone, monitor } = await openBothSides(server, openDevice);

  await button(phone, 'Your trainer is watching').click();
  await button(sheet(phone), 'Stop sharing live').click();
  await expect(text(monitor, /^This workout isn’t live/)).toBeVisible();
  await logSet(phone, 'Squat', 1, 110, 3);
  await expect(group(monitor, 'Squat')).toBeHidden();

  await button(phone, 'Not sharing live').click();
  await button(sheet(phone), 'Share live').click();
  await expect(text(monitor, '110 kg × 3')).toBeVisible();
  await expect(button(phone, 'Your trainer is watching')).toBeVisible();
});

test('heart rate shows while readings come, and not after', async ({
  server,
  openDevice
}) => {
  const { monitor, client, key } = await openBothSides(server, openDevice);
  const strap = await openSocket(server.url, client);
  const card = group(monitor, 'Heart rate');

  await expect(card).toBeHidden();

  for (const bpm of [90, 150, 132]) {
    await strap.send(key, 'hr', { bpm });
  }

  strap.socket.close();
  await expect(card).toContainText('132bpmavg 124 · max 150');
  await monitor.clock.setSystemTime(Date.now() + 11_000);
  await expect(card).toContainText('–no signal');
});

test('a tap that a new banner moves on to a done set leaves it done', async ({
  server,
  openDevice
}) => {
  const { phone, monitor } = await openBothSides(server, openDevice, {
    sets: [{ completed: true }, {}]
  });
  const done = checkbox(phone, 'Squat set 1 done');

  await done.evaluate(tick =>
    new MutationObserver((_, observer) => {
      if (document.querySelector('[aria-label="Got it"]')) {
        observer.disconnect();
        setTimeout(() => tick.click(), 100);
      }
    }).observe(document.body, { childList: true, subtree: true })
  );
  await say(monitor, 'Chest up');
  await expect(button(phone, 'Got it')).toBeEnabled();
  await expect(done).toBeChecked();

  await done.click();
  await expect(done).not.toBeChecked();
});

test('unlinking clears a finished workout from the Live Monitor', async ({
  server,
  openDevice
}) => {
  const { phone, monitor, client } = await openBothSides(server, openDevice, {
    sets: [{ completed: true }]
  });

  await finishWorkout(phone);
  await expect(heading(monitor, 'Workout finished')).toBeVisible();
  await expect(text(monitor, '100 kg × 5')).toBeVisible();
  await client.delete('/users/me/trainer');
  await expect(text(monitor, '100 kg × 5')).toBeHidden();
  await expect(text(monitor, /^This workout isn’t live/)).toBeVisible();
});
