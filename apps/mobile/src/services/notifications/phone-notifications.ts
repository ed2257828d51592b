import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationChannelInput,
  type NotificationContentInput
} from 'expo-notifications';
import { Platform } from 'react-native';

export type Channel = NotificationChannelInput & { channelId: string };

interface Request {
  identifier: string;
  content: NotificationContentInput;
  channel: Channel;
  /** At once if left out. */
  atMs?: number;
}

export async function isAllowed(): Promise<boolean> {
  return (await getPermissionsAsync()).granted;
}

export async function openChannel({
  channelId,
  ...channel
}: Channel): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(channelId, channel);
  }
}

/** Does nothing without the user's permission. */
export async function raise({
  identifier,
  content,
  channel,
  atMs
}: Request): Promise<void> {
  const { channelId } = channel;

  if (await isAllowed()) {
    await openChannel(channel);
    await scheduleNotificationAsync({
      identifier,
      content,
      trigger:
        atMs === undefined
          ? { channelId }
          : { type: SchedulableTriggerInputTypes.DATE, date: atMs, channelId }
    });
  }
}

/** Whether it is waiting or already shown. */
export async function takeBack(identifier: string): Promise<void> {
  await cancelScheduledNotificationAsync(identifier);
  await dismissNotificationAsync(identifier);
}
