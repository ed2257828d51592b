import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A browser reads out `role="alert"` by itself; a phone has to be told. */
export function useAnnouncement(words: string | undefined): void {
  useEffect(() => {
    if (words) {
      AccessibilityInfo.announceForAccessibility(words);
    }
  }, [words]);
}
