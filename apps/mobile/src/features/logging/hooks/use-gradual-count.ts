import { startTransition, useEffect, useState } from 'react';

const FIRST_SCREENFUL = 3;

/**
 * How many cards to draw. Those below the first screenful follow one at a
 * time, so that a long workout does not hold up its own first rows.
 */
export function useGradualCount(total: number): number {
  const [count, setCount] = useState(FIRST_SCREENFUL);

  useEffect(() => {
    // Stays one ahead, so that an added exercise shows at once.
    if (count <= total) {
      startTransition(() => setCount(count + 1));
    }
  }, [count, total]);

  return count;
}
