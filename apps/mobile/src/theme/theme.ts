import type colors from '@/theme/colors.json';
import { createContext, use } from 'react';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export type ThemeChoice = (typeof THEME_CHOICES)[number];

type Palette = typeof colors.light;

/** The colours that text and icons come in. */
export type Tone = Extract<
  keyof Palette,
  | 'ink'
  | 'quiet'
  | 'ember-ink'
  | 'on-ember'
  | 'done'
  | 'caution'
  | 'alert'
  | 'rest'
>;

interface Theme {
  choice: ThemeChoice;
  scheme: keyof typeof colors;
  palette: Palette;
  choose(choice: ThemeChoice): Promise<void>;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return use(ThemeContext)!;
}
