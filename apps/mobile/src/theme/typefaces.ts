import { InstrumentSans_400Regular } from '@expo-google-fonts/instrument-sans/400Regular';
import { InstrumentSans_500Medium } from '@expo-google-fonts/instrument-sans/500Medium';
import { InstrumentSans_600SemiBold } from '@expo-google-fonts/instrument-sans/600SemiBold';
import { InstrumentSans_700Bold } from '@expo-google-fonts/instrument-sans/700Bold';

// A family for each weight, since Android cannot pick a weight of a loaded font.
export const TYPEFACES = {
  regular: 'InstrumentSans-Regular',
  medium: 'InstrumentSans-Medium',
  semibold: 'InstrumentSans-SemiBold',
  bold: 'InstrumentSans-Bold'
} as const;

export type Weight = keyof typeof TYPEFACES;

export const FONT_FILES = {
  [TYPEFACES.regular]: InstrumentSans_400Regular,
  [TYPEFACES.medium]: InstrumentSans_500Medium,
  [TYPEFACES.semibold]: InstrumentSans_600SemiBold,
  [TYPEFACES.bold]: InstrumentSans_700Bold
};
