import { trainerSees } from '@ironcue/domain/coaching/trainer-sees';
import { aWorkout } from '@test/support/records';
import { expect, it } from 'vitest';

const linkedAt = '2026-03-02T10:00:00.000Z';
const earlier = { startedAt: '2026-03-02T09:59:59.000Z' };

it.each([
  ['one started at the link', {}, false, true],
  ['an earlier one', earlier, false, false],
  ['an earlier one with history shared', earlier, true, true],
  ['one from a health store', { origin: 'external' }, true, false],
  ['an auto-closed one', { autoClosed: true }, true, false],
  ['a discarded one', { state: 'discarded' }, true, false]
])('knows whether a trainer sees %s', (_, fields, shareHistory, seen) => {
  const { session } = aWorkout([{}], { startedAt: linkedAt, ...fields });

  expect(trainerSees(session, { linkedAt, shareHistory })).toBe(seen);
});
