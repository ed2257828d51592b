// What the app's logic touches of the modules that Node cannot load.
import { vi } from 'vitest';

vi.mock('expo-crypto', () => import('node:crypto'));

vi.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ firstWeekday: 2 }]
}));

vi.mock('react-native', () => ({
  AppState: { addEventListener: () => ({ remove() {} }) }
}));
