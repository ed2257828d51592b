import { Icon, type Glyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { classes } from '@/lib/classes.utils';
import { haptic } from '@/lib/haptics';
import type { TabRoutes } from '@/lib/routes';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Calendar from 'lucide-react-native/icons/calendar';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import List from 'lucide-react-native/icons/list';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

const GLYPHS: Record<keyof TabRoutes, Glyph> = {
  Today: Dumbbell,
  Library: List,
  History: Calendar,
  Progress: TrendingUp,
  Social: Users,
  Clients: ClipboardList
};

/** What the longest label needs at the usual font size. */
const LABEL_WIDTH = 56;

export function TabBar({
  state,
  navigation,
  insets,
  rail
}: BottomTabBarProps & { rail: boolean }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const room = width / state.routes.length / LABEL_WIDTH;

  return (
    <View
      role="tablist"
      className={classes(
        'border-line bg-surface',
        rail ? 'gap-2 border-r' : 'flex-row rounded-t-sheet'
      )}
      style={{
        paddingLeft: insets.left,
        ...(rail
          ? { paddingTop: insets.top + 16 }
          : { paddingRight: insets.right, paddingBottom: insets.bottom })
      }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const selected = index === state.index;
        const tone = selected ? 'ember-ink' : 'quiet';

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={selected}
            className={classes(
              'items-center gap-0.5 py-2.5',
              rail ? 'w-24' : 'flex-1'
            )}
            onPress={() => {
              haptic('selection');
              navigation.navigate(name);
            }}
          >
            <View
              className={classes(
                'h-8 w-14 max-w-[85%] items-center justify-center rounded-full',
                selected ? 'bg-ember-tint' : 'bg-surface'
              )}
            >
              <Icon glyph={GLYPHS[name]} tone={tone} />
            </View>
            <Text
              variant="caption"
              weight="semibold"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={Math.min(Math.max(room, 1), 1.3)}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
