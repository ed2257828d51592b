import colors from '@/theme/colors.json';
import { press, type } from '@test/screens/support/controls';
import { openApp } from '@test/screens/support/open-app';
import { screen, waitFor } from '@testing-library/react-native';

test('a new user signs up and first run saves their profile and weight', async () => {
  const { backend } = await openApp({ signedIn: false });

  await press('Create account');
  await type('E-mail', ' Ana@Example.com ');
  await type('Password', 'a long password');
  await press('Create account');
  await type('Display name', 'Ana');
  await type('Username', 'Ana');
  await type('Body weight (optional)', '65,5');
  await press('Get started');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
  expect(backend.user).toMatchObject({
    email: 'ana@example.com',
    username: 'ana',
    timeZone: 'Europe/London'
  });
  await waitFor(() =>
    expect(backend.stored('body-stats')).toMatchObject([{ weightKg: 65.5 }])
  );
});

test('classes become native styles, and follow the theme', async () => {
  await openApp();
  await press('Settings');

  expect(screen.getByRole('button', { name: 'Sign out' })).toHaveStyle({
    minHeight: 48,
    borderRadius: 16,
    backgroundColor: colors.light.surface
  });
  expect(screen.getByText('Sign out')).toHaveStyle({
    fontFamily: 'InstrumentSans-SemiBold',
    fontSize: 15,
    lineHeight: 21,
    color: colors.light.ink
  });

  await press('Dark', 'radio');

  expect(screen.getByText('Sign out')).toHaveStyle({ color: colors.dark.ink });
});
