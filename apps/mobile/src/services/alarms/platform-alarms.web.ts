import { haptic } from '@/lib/haptics';
import type { Alarm, Alarms } from '@/services/alarms/alarms';
import {
  askPermission,
  isAllowed,
  show
} from '@/services/notifications/browser-notifications';
import chime from '@assets/rest_over.wav';
import { Asset } from 'expo-asset';

/** A browser schedules nothing: these alarms last only while the page runs. */
export function createPlatformAlarms(): Alarms {
  // Loaded now, since the gym may have no network.
  const audio = new Audio(Asset.fromModule(chime).uri);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let shown: Notification | undefined;

  function showIfHidden({ title, body }: Alarm): void {
    if (document.hidden) {
      // Silent, because a hidden page still plays the chime.
      shown = show(title, { body, tag: 'rest-over', silent: true });
    }
  }

  async function cancel(): Promise<void> {
    clearTimeout(timer);
    shown?.close();
  }

  return {
    cancel,
    isAllowed: async () => isAllowed(),
    askPermission,
    async schedule(alarm) {
      await cancel();
      timer = setTimeout(showIfHidden, alarm.atMs - Date.now(), alarm);
    },
    async ring(sound) {
      // A page that has not been touched since it loaded may do neither.
      if (navigator.userActivation.hasBeenActive) {
        haptic('warning');

        if (sound) {
          await audio.play();
        }
      }
    }
  };
}
