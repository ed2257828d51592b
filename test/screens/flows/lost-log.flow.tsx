import { openStore } from '@/db/open-store';
import { saveProfile } from '@/features/auth/saved-sign-in.repository';
import { openApp } from '@test/screens/support/open-app';
import { aWorkout } from '@test/support/records';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

test('Today offers the log of an account that a restore lost', async () => {
  const app = await openApp();
  const { backend, clock, storage } = app;
  const lost = await openStore({
    storage: await storage.openAccount('lost'),
    userId: 'lost',
    clock
  });

  await lost.workouts.create(aWorkout([{}], { name: 'Leg day' }));
  await lost.close();
  await saveProfile(app, {
    ...backend.user,
    id: 'lost',
    createdAt: '2025-12-31T00:00:00.000Z'
  });
  backend.routes['GET /lost-accounts/lost'] = () => ({ lost: true });
  await app.relaunch();
  fireEvent.press(
    await screen.findByRole('button', { name: 'Add it to this account' })
  );

  await waitFor(() => {
    expect(backend.stored('sessions')).toMatchObject([{ name: 'Leg day' }]);
    expect(screen.queryByText('Your earlier log is on this device')).toBeNull();
  });
});
