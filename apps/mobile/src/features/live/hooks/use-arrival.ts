import { haptic } from '@/lib/haptics';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Longer than it takes to stop a finger that is already on its way. */
const SETTLE_MS = 900;

// The banner is drawn anew on each screen, and a cue arrives only once.
const announced = new Set<string>();

/** Announces a cue. False at first, so that a tap meant for what lay there before answers nothing. */
export function useArrival(cueId: string, words: string): boolean {
  const [settledId, setSettledId] = useState<string>();
  const announce = useEffectEvent(() => {
    if (!announced.has(cueId)) {
      announced.add(cueId);
      haptic('tick');
      AccessibilityInfo.announceForAccessibility(words);
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => setSettledId(cueId), SETTLE_MS);

    announce();

    return () => clearTimeout(timer);
  }, [cueId]);

  return settledId === cueId;
}
