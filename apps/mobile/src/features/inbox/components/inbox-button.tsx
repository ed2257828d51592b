import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useUnreadCount } from '@/features/inbox/hooks/use-inbox';
import { formatUnread } from '@/features/inbox/notice-format.utils';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The bell with its unread count, for the titles of Today and Clients. */
export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  const unread = formatUnread(count);

  return (
    <View>
      <IconButton
        variant="outline"
        icon={Bell}
        label={count > 0 ? t('inbox.bell', { unread }) : t('inbox.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View
          aria-hidden
          className="absolute -top-1 -right-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-ember px-1"
          style={{ pointerEvents: 'none' }}
        >
          <Text
            variant="caption"
            weight="bold"
            tone="on-ember"
            maxFontSizeMultiplier={1.3}
          >
            {unread}
          </Text>
        </View>
      )}
    </View>
  );
}
