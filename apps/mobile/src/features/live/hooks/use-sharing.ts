import { useCoachedLive } from '@/features/live/hooks/use-live-coaching';
import { liveStore, type Sharing } from '@/features/live/live.store';
import { useEditWorkout } from '@/features/workout/hooks/use-workout';
import { withSession } from '@ironcue/domain/lifecycle/finish';
import type { Session } from '@ironcue/domain/records/session';
import { useStore } from 'zustand';

interface LiveSharing {
  state: Sharing | 'stopped';
  share(on: boolean): Promise<unknown>;
}

/** Null for anyone whom no trainer may watch. */
export function useSharing({ id, liveEnabled }: Session): LiveSharing | null {
  const coached = useCoachedLive();
  const sharing = useStore(liveStore, live => live.sharing);
  const edit = useEditWorkout(id);

  return coached
    ? {
        state: liveEnabled ? sharing : 'stopped',
        share: on => edit(workout => withSession(workout, { liveEnabled: on }))
      }
    : null;
}
