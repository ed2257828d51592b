import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

/** Whether there is room for the side rail, and for a list beside its detail. */
export function useWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
