// Stands in for expo-notifications, expo-background-task and expo-task-manager
// 57, after their sources. `phone` is what the system would hold.

const fresh = () => ({
  granted: true,
  inView: false,
  handler: null,
  lastResponse: null,
  listeners: new Set(),
  channels: new Map(),
  waiting: new Map(),
  shown: new Map(),
  tasks: new Map(),
  registered: new Map()
});

export const phone = fresh();
export const resetPhone = () => void Object.assign(phone, fresh());

/** In the foreground, nothing shows unless a handler says so. */
export async function fire(request) {
  const notification = { request, date: Date.now() };

  phone.waiting.delete(request.identifier);

  if (
    !phone.inView ||
    (await phone.handler?.handleNotification(notification))?.shouldShowList
  ) {
    phone.shown.set(request.identifier, notification);
  }
}

export function tap(notification) {
  phone.lastResponse = { notification };
  phone.listeners.forEach(listener => listener({ notification }));
}

export const notifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => ({ granted: phone.granted }),
  setNotificationHandler: handler => (phone.handler = handler),
  setNotificationChannelAsync: async (id, channel) =>
    phone.channels.set(id, channel),
  async scheduleNotificationAsync({ identifier, content, trigger }) {
    if (trigger !== null && !('type' in trigger || 'channelId' in trigger)) {
      throw new TypeError('Invalid trigger.');
    }

    // Android hands the data back through JSON.
    const request = JSON.parse(
      JSON.stringify({ identifier, content, trigger })
    );

    await (trigger?.type
      ? phone.waiting.set(identifier, request)
      : fire(request));
  },
  cancelScheduledNotificationAsync: async id => phone.waiting.delete(id),
  dismissNotificationAsync: async id => phone.shown.delete(id),
  getAllScheduledNotificationsAsync: async () => [...phone.waiting.values()],
  getPresentedNotificationsAsync: async () => [...phone.shown.values()],
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => (phone.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    phone.listeners.add(listener);

    return { remove: () => phone.listeners.delete(listener) };
  }
};

export const taskManager = {
  defineTask: (name, task) => phone.tasks.set(name, task)
};

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name, options) {
    if (!phone.tasks.has(name)) {
      throw new Error('The task is not defined.');
    }

    phone.registered.set(name, options);
  },
  unregisterTaskAsync: async name => phone.registered.delete(name)
};
