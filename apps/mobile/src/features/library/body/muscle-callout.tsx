import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import {
  MAP_HEIGHT,
  type Callout
} from '@/features/library/body/callouts.data';
import { classes } from '@/lib/classes.utils';
import { useTheme } from '@/theme/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

interface Props extends Callout {
  selected: boolean;
  onPress: () => void;
}

const TARGET = 44;

/** The line takes whatever width the label leaves, so nothing is measured. */
export function MuscleCallout({
  muscle,
  edge,
  labelY,
  tip: [out, tipY],
  selected,
  onPress
}: Props): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const name = t(`library.muscles.${muscle}`);
  const tone = selected ? 'ember-ink' : 'quiet';
  const onLeft = edge === 'left';

  return (
    <View
      pointerEvents="box-none"
      className={classes(
        'absolute top-0 w-1/2 items-start',
        onLeft ? 'left-0 flex-row' : 'right-0 flex-row-reverse'
      )}
    >
      <Touchable
        aria-label={name}
        className={classes(
          'shrink justify-center',
          onLeft ? 'items-start pr-1.5' : 'items-end pl-1.5'
        )}
        style={{
          height: TARGET,
          minWidth: TARGET,
          marginTop: labelY - TARGET / 2
        }}
        onPress={onPress}
      >
        <Text
          variant="small"
          tone={tone}
          weight={selected ? 'bold' : 'regular'}
          maxFontSizeMultiplier={1.3}
        >
          {name}
        </Text>
      </Touchable>
      <View aria-hidden pointerEvents="none" className="flex-1">
        <Svg width="100%" height={MAP_HEIGHT}>
          <Line
            x1="0%"
            x2="100%"
            y1={onLeft ? labelY : tipY}
            y2={onLeft ? tipY : labelY}
            stroke={palette[tone]}
            strokeWidth={selected ? 1 : 0.6}
          />
        </Svg>
      </View>
      <View style={{ width: out }} />
    </View>
  );
}
