import { followHealthStore } from '@/features/health/upkeep.service';
import { useAccount } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Saves to the health store and imports from it, as the switches allow. Call once while signed in. */
export function useHealthSync(): void {
  const { health, clock } = useServices();
  const { store, sync } = useAccount();

  useEffect(() => {
    if (health.kind === 'none') {
      return;
    }

    const { check, stop } = followHealthStore({ health, store, sync, clock });
    // Both stores can be read only while the app is in use.
    const appState = AppState.addEventListener(
      'change',
      state => state === 'active' && check()
    );

    check();

    return () => {
      appState.remove();
      stop();
    };
  }, [health, store, sync, clock]);
}
