import type { ThemeChoice } from '@/theme/theme';

/** Makes scroll bars and autofill follow the app's theme. */
export function tellSystem(choice: ThemeChoice): void {
  document.documentElement.style.colorScheme =
    choice === 'system' ? 'light dark' : choice;
}
