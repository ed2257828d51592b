import { resolveWrite } from '@ironcue/domain/sync/conflicts';
import { aSession, aSet } from '@test/support/records';
import { describe, expect, it } from 'vitest';

const at = (minute: number) => `2026-03-02T18:0${minute}:00.000Z`;
const set = (minute: number) => ({ updatedAt: at(minute), data: aSet() });
const tombstone = (minute: number) => ({ updatedAt: at(minute), data: null });

function session(minute: number, fields = {}) {
  return {
    updatedAt: at(minute),
    data: aSession({ id: 'w', privacyAt: at(0), ...fields })
  };
}

describe('any record', () => {
  it.each([
    ['a first write', undefined, set(1)],
    ['a tombstone for an id never seen', undefined, tombstone(1)],
    ['a newer edit', set(1), set(2)],
    ['a newer delete', set(1), tombstone(2)],
    ['an undo after a delete', tombstone(1), set(2)]
  ])('takes %s', (_, stored, incoming) => {
    expect(resolveWrite('sets', stored, incoming)).toBe(incoming);
  });

  it.each([
    ['a replay', set(1), set(1)],
    ['an older edit', set(2), set(1)],
    ['an edit from before its delete', tombstone(2), set(1)]
  ])('ignores %s', (_, stored, incoming) => {
    expect(resolveWrite('sets', stored, incoming)).toBe(stored);
  });
});

describe('a session, in either order of arrival', () => {
  function bothWays(a, b) {
    const winner = resolveWrite('sessions', a, b);

    expect(resolveWrite('sessions', b, a)).toEqual(winner);

    return winner;
  }

  it.each(['active', 'discarded'])(
    'stays finished against a newer %s',
    state => {
      expect(bothWays(session(1), session(2, { state }))).toEqual(session(1));
    }
  );

  it('can be deleted once finished', () => {
    expect(bothWays(session(1), tombstone(2))).toEqual(tombstone(2));
  });

  it.each(['finished', 'discarded'])(
    'lets an auto-close yield to the owner’s %s',
    state => {
      expect(
        bothWays(session(2, { autoClosed: true }), session(1, { state }))
      ).toEqual(session(1, { state }));
    }
  );

  it('stays auto-closed, but takes the edits of a device that logs on', () => {
    const { data } = bothWays(
      session(1, { autoClosed: true }),
      session(2, { state: 'active', name: 'Legs' })
    );

    expect(data).toMatchObject({
      state: 'finished',
      autoClosed: true,
      name: 'Legs'
    });
  });

  it('takes a later rename without its stale sharing', () => {
    const { data } = bothWays(
      session(1, { privacyAt: at(1) }),
      session(2, { name: 'Legs', shared: true, liveEnabled: true })
    );

    expect(data).toMatchObject({
      name: 'Legs',
      shared: false,
      liveEnabled: false,
      privacyAt: at(1)
    });
  });

  it('dates a choice by the record’s stamp when it has none of its own', () => {
    const { data } = bothWays(
      session(1, { privacyAt: at(1) }),
      session(2, { shared: true, privacyAt: null })
    );

    expect(data.shared).toBe(true);
  });
});
