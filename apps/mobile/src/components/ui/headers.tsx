import { IconButton } from '@/components/ui/button';
import type { Glyph } from '@/components/ui/icon';
import { PageTitle } from '@/components/ui/page-title';
import { PAGE_WIDTH } from '@/components/ui/screen';
import { MAX_PINNED_SCALE, Text } from '@/components/ui/text';
import { classes } from '@/lib/classes.utils';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Children are the actions on the right. */
interface Props extends PropsWithChildren {
  title: string;
  titleLines?: number;
  subtitle?: ReactNode;
}

function Titles({
  title,
  titleLines = 1,
  subtitle,
  variant
}: Props & { variant: 'title' | 'subheading' }): ReactNode {
  return (
    <View className="flex-1">
      <PageTitle
        variant={variant}
        numberOfLines={titleLines}
        maxFontSizeMultiplier={MAX_PINNED_SCALE}
      >
        {title}
      </PageTitle>
      {subtitle ? (
        <Text
          variant="small"
          tone="quiet"
          numberOfLines={variant === 'title' ? 2 : 1}
          maxFontSizeMultiplier={MAX_PINNED_SCALE}
        >
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

export function TabTitle({ children, ...titles }: Props): ReactNode {
  const { top } = useSafeAreaInsets();

  return (
    <View style={{ paddingTop: top }}>
      <View
        className={classes(
          PAGE_WIDTH,
          'min-h-16 flex-row items-center gap-2 px-4 pt-4'
        )}
      >
        <Titles {...titles} variant="title" />
        {children}
      </View>
    </View>
  );
}

export function PageHeader({
  back,
  children,
  ...titles
}: Props & { back?: { label: string; icon: Glyph } }): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <View
      className="border-b border-line bg-surface"
      style={{ paddingTop: top }}
    >
      <View
        className={classes(
          PAGE_WIDTH,
          'min-h-16 flex-row items-center gap-1 px-1 py-2',
          !children && 'pr-4'
        )}
      >
        <IconButton
          label={t('common.back')}
          icon={ChevronLeft}
          {...back}
          onPress={() => navigation.goBack()}
        />
        <Titles {...titles} variant="subheading" />
        {children}
      </View>
    </View>
  );
}
