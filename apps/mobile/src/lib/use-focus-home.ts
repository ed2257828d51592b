import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';

/** The ref of a heading that a screen reader moves to when its screen or sheet comes to the front. */
export function useFocusHome(inFront: boolean): RefObject<Text | null> {
  const heading = useRef<Text>(null);

  useEffect(() => {
    if (inFront && heading.current) {
      AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
    }
  }, [inFront]);

  return heading;
}
