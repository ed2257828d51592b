import { markForErasure } from '@/features/auth/erasure.repository';
import { press, type } from '@test/screens/support/controls';
import { openApp } from '@test/screens/support/open-app';
import { aWorkout, changesOf } from '@test/support/records';
import { screen, waitFor } from '@testing-library/react-native';

test.each(['before', 'after'])(
  'a wipe cut short %s the token went is finished at the next start, offline too',
  async when => {
    const app = await openApp({ changes: changesOf(aWorkout()) });
    const kept = name => [...app.storage.diskOf(name).values()].join();

    await waitFor(() => expect(kept('user')).toContain('squat'));
    await markForErasure(app, 'user');

    if (when === 'after') {
      await app.tokens.clear();
    }

    await app.relaunch(() => app.network.setOnline(false));

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    await waitFor(() => expect(kept('device') + kept('user')).toBe(''));
    expect(await app.tokens.read()).toBeNull();
  }
);

test('an unfinished wipe spares an account that can sign in again', async () => {
  const app = await openApp({ signedIn: false });

  await type('E-mail', app.backend.user.email);
  await type('Password', 'a long password');
  await markForErasure(app, 'user');
  await press('Sign in');
  await screen.findByRole('button', { name: 'Settings' });
  await app.relaunch();

  expect(
    await screen.findByRole('button', { name: 'Settings' })
  ).toBeOnTheScreen();
});
