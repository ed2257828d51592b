import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { failureText } from '@/lib/failure.utils';
import { useUndoKey } from '@/lib/use-undo-key';
import { t } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

interface Notice {
  message: string;
  failed?: boolean;
  action?: { label: string; run(): unknown };
}

export function toast(
  message: string,
  options: Omit<Notice, 'message'> = {}
): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'notice',
    props: { message, ...options },
    visibilityTime: options.action || options.failed ? 7000 : 3000
  });
}

/** Runs something the user asked for, and tells them if it fails. True if it worked. */
export async function attempt(work: () => unknown): Promise<boolean> {
  try {
    await work();

    return true;
  } catch (error) {
    toast(failureText(error), { failed: true });

    return false;
  }
}

function NoticeCard({ message, failed, action }: Notice): ReactNode {
  function act(): void {
    Toast.hide();
    void attempt(() => action?.run());
  }

  useUndoKey(action?.label === t('common.undo') ? act : undefined);

  return (
    <View className="w-full max-w-form px-4">
      <View
        role="alert"
        className="min-h-12 flex-row items-center gap-2 rounded-card border border-line bg-floating pr-1 pl-4"
        style={{ boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)' }}
      >
        {failed && <Icon glyph={CircleAlert} tone="alert" />}
        <Text weight="medium" className="flex-1 py-3 pr-3">
          {message}
        </Text>
        {action && (
          <Button compact variant="link" label={action.label} onPress={act} />
        )}
      </View>
    </View>
  );
}

// A hidden toast stays mounted, where Tab could still reach its Undo.
const CONFIG: ToastConfig = {
  notice: ({ isVisible, props }) => isVisible && <NoticeCard {...props} />
};

const AT_ONCE = { type: 'timing', duration: 0 } as const;

/** Below the header, clear of its buttons, the footer's and the keyboard. */
export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  const still = useReducedMotion();

  return (
    <Toast
      config={CONFIG}
      animationConfig={still ? AT_ONCE : undefined}
      type="notice"
      topOffset={top + 72}
    />
  );
}
