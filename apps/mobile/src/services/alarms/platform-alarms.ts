import { haptic } from '@/lib/haptics';
import type { Alarms } from '@/services/alarms/alarms';
import {
  isAllowed,
  openChannel,
  raise,
  takeBack,
  type Channel
} from '@/services/notifications/phone-notifications';
import chime from '@assets/rest_over.wav';
import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer
} from 'expo-audio';
import { openSettings, sendIntent } from 'expo-linking';
import { AndroidImportance, requestPermissionsAsync } from 'expo-notifications';
import { t } from 'i18next';
import { AppState, Platform, Vibration } from 'react-native';

const ID = 'rest-over';
/** Bundled by the expo-notifications plugin in app.config.js. */
const SOUND_FILE = 'rest_over.wav';
const VIBRATION = [0, 400, 200, 400];

/** Android fixes a channel's sound, so each choice has its own. */
function channelOf(sound: boolean): Channel {
  const kind = sound ? 'sounding' : 'silent';

  return {
    channelId: `rest-${kind}`,
    name: t(`rest.channels.${kind}`),
    importance: AndroidImportance.HIGH,
    sound: sound ? SOUND_FILE : null,
    vibrationPattern: VIBRATION
  };
}

function cancel(): Promise<void> {
  return takeBack(ID);
}

export function createPlatformAlarms(): Alarms {
  let player: AudioPlayer | undefined;

  return {
    isAllowed,
    cancel,
    openSettings,
    async askPermission() {
      // Android 13 asks only for an app that has a channel.
      await openChannel(channelOf(true));

      return (await requestPermissionsAsync()).granted;
    },
    async schedule({ atMs, title, body, sound }) {
      await cancel();

      // The handler in platform-push.ts keeps it from showing while the app is in view.
      await raise({
        identifier: ID,
        content: {
          title,
          body,
          sound: sound && SOUND_FILE,
          vibrate: VIBRATION
        },
        channel: channelOf(sound),
        atMs
      });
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
