import { Icon, type Glyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { classes } from '@/lib/classes.utils';
import type { Tone } from '@/theme/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactNode
} from 'react';
import { PixelRatio, View } from 'react-native';

/** From this font scale a value beside the title would break its words. */
const STACK_FROM = 1.4;

interface Props extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  detailTone?: Tone;
  value?: string;
  tone?: Tone;
  /** Drawn before the text, such as an Avatar. */
  leading?: ReactNode;
  icon?: Glyph;
  iconTone?: Tone;
  /** In place of the chevron that a pressable row has; null for nothing. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  detail,
  detailTone = 'quiet',
  value,
  leading,
  tone,
  icon,
  iconTone,
  trailing,
  className,
  ...props
}: Props): ReactNode {
  const Frame = props.onPress ? Touchable : View;
  const stacked = PixelRatio.getFontScale() >= STACK_FROM;
  const figure = value ? (
    <Text weight="semibold" tabular>
      {value}
    </Text>
  ) : null;

  return (
    <Frame
      {...(props as object)}
      className={classes(
        'min-h-14 flex-row items-center gap-3 py-2.5',
        className
      )}
    >
      {leading}
      {icon && <Icon glyph={icon} tone={iconTone ?? tone ?? 'quiet'} />}
      <View className="flex-1">
        <Text weight="semibold" tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone={detailTone} numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
        {stacked && figure}
      </View>
      {!stacked && figure}
      {trailing === undefined && props.onPress ? (
        <Icon glyph={ChevronRight} tone="quiet" size={18} />
      ) : (
        trailing
      )}
    </Frame>
  );
}

export function Hairline(): ReactNode {
  return <View className="h-px bg-line" />;
}

/** Its children, with a hairline between each two. */
export function Ruled({ children }: PropsWithChildren): ReactNode {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Hairline />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
