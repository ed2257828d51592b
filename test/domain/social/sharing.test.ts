import { finished } from '@ironcue/domain/lifecycle/finish';
import { isPosted, postedAt } from '@ironcue/domain/social/feed';
import { aSession, aWorkout } from '@test/support/records';
import { expect, it } from 'vitest';

const NOW = new Date('2026-03-05T12:00:00.000Z');

it('shares by the default as it stands at Finish, and a second Finish changes nothing', () => {
  const started = aWorkout([{}], { state: 'active', shared: true });
  const kept = finished(started, NOW, false);

  expect(
    [started, finished(started, NOW), kept, finished(kept, NOW, true)].map(
      ({ session }) => isPosted(session)
    )
  ).toEqual([false, true, false, false]);
});

it('dates a post to its end or to a later choice to share, and never ahead', () => {
  const sharedAt = privacyAt => postedAt(aSession({ privacyAt }), NOW);

  expect(
    [
      '2026-03-02T17:00:00Z',
      '2026-03-04T09:00:00Z',
      '2030-01-01T00:00:00Z'
    ].map(sharedAt)
  ).toEqual([
    '2026-03-02T18:00:00.000Z',
    '2026-03-04T09:00:00.000Z',
    NOW.toISOString()
  ]);
});
