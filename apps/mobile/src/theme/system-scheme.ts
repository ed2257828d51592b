import type { ThemeChoice } from '@/theme/theme';
import { Appearance } from 'react-native';

/** Makes the keyboard and other system parts follow the app's theme. */
export function tellSystem(choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
