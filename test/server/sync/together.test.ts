import { createAuthenticator } from '@server/features/auth/sign-in.service';
import { pushChanges } from '@server/features/sync/push.service';
import { at, createLifter, it, setChange } from '@test/support/sync';
import { Client } from 'pg';
import { describe, expect, onTestFinished, vi } from 'vitest';

describe('requests that arrive together', () => {
  it('share one token look-up, and each gets its own caller', async ({
    server,
    lifter
  }) => {
    const other = await createLifter(server);
    const authenticate = createAuthenticator(server.context);
    const query = vi.spyOn(Client.prototype, 'query');

    onTestFinished(() => query.mockRestore());

    const answers = await Promise.allSettled(
      [other.token, 'unknown', lifter.token, other.token].map(authenticate)
    );

    expect(answers.map(one => one.value?.userId ?? one.status)).toEqual([
      other.user.id,
      'rejected',
      lifter.user.id,
      other.user.id
    ]);
    expect(
      query.mock.calls.filter(([{ name }]) => name === 'caller by token')
    ).toHaveLength(1);
  });

  it('are each judged against their own user’s records', async ({
    server,
    lifter
  }) => {
    const [ahead, newcomer] = [
      await createLifter(server),
      await createLifter(server)
    ];
    const push = ({ user }, reps: number, minutes: number) =>
      pushChanges(server.context, { userId: user.id, signInId: user.id }, [
        setChange({ reps }, minutes)
      ]);

    await lifter.push(setChange({ reps: 1 }, 1));
    await ahead.push(setChange({ reps: 9 }, 9));
    await Promise.all([
      push(newcomer, 2, 2),
      push(lifter, 4, 4),
      push(ahead, 5, 5),
      push(lifter, 3, 3)
    ]);

    for (const [account, reps] of [
      [newcomer, 2],
      [lifter, 4],
      [ahead, 9]
    ]) {
      expect((await account.pull()).changes).toMatchObject([
        { updatedAt: at(reps), data: { reps } }
      ]);
    }
  });
});
