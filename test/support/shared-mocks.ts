import { vi } from 'vitest';

// Tests make many accounts, and Argon2 is slow on purpose.
vi.mock('@node-rs/argon2', () => import('@test/fakes/cheap-argon2'));

// What the app's logic touches of the modules that Node cannot load.
vi.mock('expo-crypto', () => import('node:crypto'));

vi.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ firstWeekday: 2 }]
}));

vi.mock('react-native', () => ({
  AppState: { addEventListener: () => ({ remove() {} }) }
}));
