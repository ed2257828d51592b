import { haptic } from '@/lib/haptics';
import type { Alarms } from '@/services/alarms/alarms';
import chime from '@assets/rest_over.wav';
import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer
} from 'expo-audio';
import { openSettings, sendIntent } from 'expo-linking';
import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync
} from 'expo-notifications';
import { t } from 'i18next';
import { AppState, Platform, Vibration } from 'react-native';

const ID = 'rest-over';
/** Bundled by the expo-notifications plugin in app.config.js. */
const SOUND_FILE = 'rest_over.wav';
const VIBRATION = [0, 400, 200, 400];

/** Android fixes a channel's sound, so each choice has its own. */
async function openChannel(sound: boolean): Promise<string> {
  const kind = sound ? 'sounding' : 'silent';
  const channelId = `rest-${kind}`;

  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(channelId, {
      name: t(`rest.channels.${kind}`),
      importance: AndroidImportance.HIGH,
      sound: sound ? SOUND_FILE : null,
      vibrationPattern: VIBRATION
    });
  }

  return channelId;
}

async function isAllowed(): Promise<boolean> {
  return (await getPermissionsAsync()).granted;
}

async function cancel(): Promise<void> {
  await cancelScheduledNotificationAsync(ID);
  await dismissNotificationAsync(ID);
}

export function createPlatformAlarms(): Alarms {
  let player: AudioPlayer | undefined;

  return {
    isAllowed,
    cancel,
    openSettings,
    async askPermission() {
      // Android 13 asks only for an app that has a channel.
      await openChannel(true);

      return (await requestPermissionsAsync()).granted;
    },
    async schedule({ atMs, title, body, sound }) {
      await cancel();

      // No notification handler is set, so nothing shows while the app is in view.
      if (await isAllowed()) {
        await scheduleNotificationAsync({
          identifier: ID,
          content: {
            title,
            body,
            sound: sound && SOUND_FILE,
            vibrate: VIBRATION
          },
          trigger: {
            type: SchedulableTriggerInputTypes.DATE,
            date: atMs,
            channelId: await openChannel(sound)
          }
        });
      }
    },
    async ring(sound) {
      // iOS runs on for a moment after locking, and the notification covers that.
      if (AppState.currentState === 'background') {
        return;
      }

      haptic('warning');
      Vibration.vibrate(VIBRATION);
      // An inexact Android alarm would otherwise follow, in the middle of the set.
      await cancel();

      if (sound) {
        await setAudioModeAsync({
          interruptionMode: 'mixWithOthers',
          playsInSilentMode: true
        });
        player ??= createAudioPlayer(chime);
        await player.seekTo(0);
        player.play();
      }
    },
    // Android 12 brought the permission, and expo-notifications cannot read it.
    openExactSettings:
      Platform.OS === 'android' && Platform.Version >= 31
        ? () => sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
        : undefined
  };
}
