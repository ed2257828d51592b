import { createLedger } from '@test/simulation/ledger';
import { judge } from '@test/simulation/oracle';
import { expect, it } from 'vitest';

function version(second: number, data: object | null, resource = 'sessions') {
  return { resource, id: 'a', updatedAt: `17:00:0${second}`, data };
}

/** Each write is `[author, version, the version that it changed]`, and is pushed at once. */
function verdict(stored, ...writes) {
  const ledger = createLedger();

  writes.forEach(([author, written, held], step) => {
    ledger.wrote(written, { author, step }, held);
    ledger.pushed(author, step, [written]);
  });

  return judge({
    stored,
    writes: [...ledger.writes().values()].flat(),
    isSetAside: () => false,
    mayBeAutoClosed: false
  });
}

const older = version(1, { reps: 5 }, 'sets');
const newer = version(2, { reps: 6 }, 'sets');
const session = { shared: false, liveEnabled: false, privacyAt: null };
const finish = version(1, { ...session, state: 'finished' });
const rename = version(2, { ...session, state: 'active' });

it('lets a write lose to a newer one, or to a Finish', () => {
  expect(verdict(newer, ['phone', older], ['tablet', newer])).toEqual([
    'lost to a newer one',
    'applied'
  ]);
  expect(verdict(finish, ['phone', finish], ['tablet', rename])).toEqual([
    'applied',
    'lost to a newer one'
  ]);
});

it.each([
  ['never arrived', undefined, [['phone', older]]],
  [
    'lost to an older one',
    older,
    [
      ['phone', older],
      ['tablet', newer]
    ]
  ],
  [
    'lost to the version that it changed',
    newer,
    [
      ['phone', newer],
      ['tablet', older, newer]
    ]
  ],
  [
    'is a Finish that a rename undid',
    rename,
    [
      ['phone', finish],
      ['tablet', rename]
    ]
  ]
])('misses a write that %s', (_, stored, writes) => {
  expect(() => verdict(stored, ...writes)).toThrow('was lost');
});

it('knows a record that the account never wrote', () => {
  expect(() => verdict(newer, ['phone', older])).toThrow('never wrote');
  expect(() => verdict(newer)).toThrow('never wrote');
});
