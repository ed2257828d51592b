import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync
} from 'expo-haptics';

const PATTERNS = {
  selection: selectionAsync,
  tick: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning)
};

export function haptic(pattern: keyof typeof PATTERNS): void {
  // A device without a motor is no fault.
  PATTERNS[pattern]().catch(() => undefined);
}
