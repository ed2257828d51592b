import type { Filters } from '@/features/library/browse.utils';
import { useState } from 'react';
import { Keyboard } from 'react-native';

export interface Browsing {
  filters: Filters;
  mapOpen: boolean;
  filter: (change: Partial<Filters>) => void;
  /** Drops every filter, and searches for `query` alone. */
  restart: (query: string) => void;
  toggleMap: () => void;
}

export function useBrowsing(): Browsing {
  const [filters, setFilters] = useState<Filters>({ query: '' });
  const [mapOpen, setMapOpen] = useState(false);

  return {
    filters,
    mapOpen,
    filter: change => {
      setFilters(current => ({ ...current, ...change }));

      // Between the map and the keyboard there is no room for results.
      if (change.query) {
        setMapOpen(false);
      }
    },
    restart: query => {
      setFilters({ query });
      setMapOpen(false);
    },
    toggleMap: () => {
      Keyboard.dismiss();
      setMapOpen(open => !open);
    }
  };
}
