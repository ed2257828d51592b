import type { Network } from '@/services/network/network';
import { addEventListener, configure } from '@react-native-community/netinfo';

// NetInfo would otherwise poll a third party. Only our own server matters,
// and sync finds out by itself whether that answers.
configure({ reachabilityShouldRun: () => false });

export const platformNetwork: Network = {
  subscribe(listener) {
    let last: boolean | undefined;

    function report(online: boolean): void {
      if (online !== last) {
        last = online;
        listener(online);
      }
    }

    const unsubscribe = addEventListener(({ isConnected }) =>
      report(isConnected !== false)
    );

    report(last ?? true);

    return unsubscribe;
  }
};
