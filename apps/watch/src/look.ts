import colors from '@/theme/colors.json';
import { createContext, use } from 'react';

/** The phone's dark palette on black, which a watch's screen leaves unlit. */
export const PALETTE = { ...colors.dark, page: '#000000' };

export type Tone = keyof typeof PALETTE;

export interface Dial {
  size: number;
  round: boolean;
}

/** The smallest Wear OS screen. Lengths are given for it and grow with the dial. */
export const BASE_SIZE = 192;

export const DialContext = createContext<Dial>({
  size: BASE_SIZE,
  round: true
});

export function useScale(): number {
  return use(DialContext).size / BASE_SIZE;
}
