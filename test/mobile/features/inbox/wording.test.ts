import { targetOf, wordNotice } from '@/features/inbox/notice-format.utils';
import { english } from '@/locales/en/english';
import { init } from 'i18next';
import { beforeAll, expect, it } from 'vitest';

beforeAll(async () => {
  await init({ lng: 'en', resources: { en: { translation: english } } });
});

it.each([
  ['2026-03-04', 1, 'Dana moved Legs', /^From Monday.* to Wednesday/],
  ['2026-03-04', 3, 'Dana moved 3 workouts of Legs', /^The first goes from/],
  [null, 1, 'Dana cancelled Legs', /^It was due on Monday/],
  [null, 2, 'Dana cancelled 2 workouts of Legs', /^The first was due/]
])('words a change of plan (to %s, of %i)', (movedTo, count, title, body) => {
  const notice = {
    fromName: 'Dana',
    event: {
      kind: 'rescheduled',
      name: 'Legs',
      dueDate: '2026-03-02',
      movedTo,
      count
    }
  };

  expect(wordNotice(notice, { role: 'client' })).toEqual({
    title,
    body: expect.stringMatching(body)
  });
  expect(targetOf(notice, { id: 'me' })).toEqual({ screen: 'Schedule' });
});

it.each([
  [{ kind: 'clientJoined' }, 'trainer', /^Maya is now your client/, 'Client'],
  [{ kind: 'clientLeft' }, 'trainer', /^A client is no longer/, 'Clients'],
  [{ kind: 'clientLeft' }, 'lifter', /^A client is no longer/, 'Today'],
  [
    { kind: 'trainerLeft', count: 0 },
    'lifter',
    /trainer: You keep/,
    'Schedule'
  ],
  [
    { kind: 'trainerLeft', count: 2 },
    'lifter',
    /: 2 upcoming workouts/,
    'Schedule'
  ]
])('words %o for a %s', (event, role, words, screen) => {
  const notice = { fromName: 'Maya', event };
  const { title, body } = wordNotice(notice, { role });

  expect(`${title}: ${body}`).toMatch(words);
  expect(targetOf(notice, { role }).screen).toBe(screen);
});
