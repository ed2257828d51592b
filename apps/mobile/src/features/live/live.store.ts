import type { Training } from '@ironcue/domain/live/protocol';
import { createStore } from 'zustand';

export type Sharing = 'unwatched' | 'watched' | 'offline';

interface Live {
  /** For a client: how their workout in progress stands with their trainer. */
  sharing: Sharing;
  /** For a trainer. Null while it is not known. */
  training: Training[] | null;
}

export const liveStore = createStore<Live>(() => ({
  sharing: 'unwatched',
  training: null
}));
