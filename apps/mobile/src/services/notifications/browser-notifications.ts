const SUPPORTED = 'Notification' in globalThis;

export function isAllowed(): boolean {
  return SUPPORTED && Notification.permission === 'granted';
}

export async function askPermission(): Promise<boolean> {
  return SUPPORTED && (await Notification.requestPermission()) === 'granted';
}

/** Undefined if this browser may not or cannot show it. */
export function show(
  title: string,
  options: NotificationOptions
): Notification | undefined {
  try {
    return isAllowed() ? new Notification(title, options) : undefined;
  } catch {
    // Phone browsers notify only from a service worker.
    return undefined;
  }
}
