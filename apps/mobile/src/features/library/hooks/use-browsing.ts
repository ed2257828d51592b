import type { Filters } from '@/features/library/browse.utils';
import { openExerciseForm } from '@/features/library/components/exercise-form-sheet';
import { useState } from 'react';
import { Keyboard } from 'react-native';

export interface Browsing {
  filters: Filters;
  mapOpen: boolean;
  filter: (change: Partial<Filters>) => void;
  clearChips: () => void;
  toggleMap: () => void;
  /** Opens the form with whatever was being looked for. */
  create: () => Promise<void>;
}

export function useBrowsing(onCreated?: (id: string) => void): Browsing {
  const [filters, setFilters] = useState<Filters>({ query: '' });
  const [mapOpen, setMapOpen] = useState(false);

  function filter(change: Partial<Filters>): void {
    setFilters(current => ({ ...current, ...change }));

    // Between the map and the keyboard there is no room for results.
    if (change.query) {
      setMapOpen(false);
    }
  }

  function clearChips(): void {
    setFilters(({ query }) => ({ query }));
  }

  function toggleMap(): void {
    Keyboard.dismiss();
    setMapOpen(open => !open);
  }

  async function create(): Promise<void> {
    const created = await openExerciseForm({
      name: filters.query.trim(),
      primaryMuscle: filters.muscle,
      equipment: filters.equipment
    });

    if (created) {
      clearChips();
      filter({ query: created.name });
      onCreated?.(created.id);
    }
  }

  return { filters, mapOpen, filter, clearChips, toggleMap, create };
}
