import { outlineOf, type PlacedBlock } from '@ironcue/domain/logging/outline';
import type { Workout } from '@ironcue/domain/training/workout';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** A block that an edit left alone keeps its identity, so its card is not drawn again. */
export function useOutline(workout: Workout): PlacedBlock[] {
  const [known, setKnown] = useState(() => ({
    workout,
    outline: outlineOf(workout)
  }));

  if (known.workout !== workout) {
    setKnown({
      workout,
      outline: replaceEqualDeep(known.outline, outlineOf(workout))
    });
  }

  return known.outline;
}
