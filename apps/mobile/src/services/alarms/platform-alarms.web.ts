import { haptic } from '@/lib/haptics';
import type { Alarm, Alarms } from '@/services/alarms/alarms';
import chime from '@assets/rest_over.wav';
import { Asset } from 'expo-asset';

/** A browser schedules nothing: these alarms last only while the page runs. */
export function createPlatformAlarms(): Alarms {
  // Loaded now, since the gym may have no network.
  const audio = new Audio(Asset.fromModule(chime).uri);
  const supported = 'Notification' in window;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let shown: Notification | undefined;

  function isAllowed(): boolean {
    return supported && Notification.permission === 'granted';
  }

  function show({ title, body }: Alarm): void {
    if (document.hidden && isAllowed()) {
      try {
        // Silent, because a hidden page still plays the chime.
        shown = new Notification(title, {
          body,
          tag: 'rest-over',
          silent: true
        });
      } catch {
        // Phone browsers notify only from a service worker.
      }
    }
  }

  async function cancel(): Promise<void> {
    clearTimeout(timer);
    shown?.close();
  }

  return {
    cancel,
    isAllowed: async () => isAllowed(),
    askPermission: async () =>
      supported && (await Notification.requestPermission()) === 'granted',
    async schedule(alarm) {
      await cancel();
      timer = setTimeout(show, alarm.atMs - Date.now(), alarm);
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
