import { noteRowShift, SETTLE_MS } from '@/features/logging/row-shift.store';
import { haptic } from '@/lib/haptics';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// The banner is drawn anew on each screen, and a cue arrives only once.
const announced = new Set<string>();

/** Announces a cue. False at first, so that a tap meant for what lay there before answers nothing. */
export function useArrival(cueId: string, words: string): boolean {
  const [settledId, setSettledId] = useState<string>();
  const announce = useEffectEvent(() => {
    if (!announced.has(cueId)) {
      announced.add(cueId);
      noteRowShift();
      haptic('tick');
      AccessibilityInfo.announceForAccessibility(words);
    }
  });

  useEffect(() => {
    announce();

    const timer = setTimeout(() => setSettledId(cueId), SETTLE_MS);

    return () => clearTimeout(timer);
  }, [cueId]);

  return settledId === cueId;
}
