import { liveStore } from '@/features/live/live.store';
import type { RoomKey } from '@ironcue/domain/live/events';
import type { Training } from '@ironcue/domain/live/protocol';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

export function useTraining(): Training[] | null {
  return useStore(liveStore, ({ training }) => training);
}

/** The session that can be watched now. A tick renders nothing again. */
export function useLiveSessionId(clientId: string): string | undefined {
  return useStore(
    liveStore,
    ({ training }) =>
      training?.find(({ userId }) => userId === clientId)?.sessionId
  );
}

export function useWatch(): (room: RoomKey) => void {
  const navigation = useNavigation();

  return ({ userId, sessionId }) =>
    navigation.navigate('LiveMonitor', { clientId: userId, sessionId });
}
