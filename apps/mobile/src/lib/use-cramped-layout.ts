import { useWindowDimensions } from 'react-native';

const ROOMY_FROM = 290;

/** Whether large text leaves so little room that what stands side by side must stack. */
export function useCrampedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale < ROOMY_FROM;
}
