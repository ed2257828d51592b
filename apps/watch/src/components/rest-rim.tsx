import { BASE_SIZE, DialContext, PALETTE } from '@ironcue/watch/look';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const STROKE = 4;
const SIDE = BASE_SIZE - 2 * STROKE;
const SQUARE_CORNER = 24;

/** A line round the edge of the screen, which drains as `share` runs from 1 to 0. */
export function RestRim({ share }: { share: number }): ReactNode {
  const { size, round } = use(DialContext);
  const radius = round ? SIDE / 2 : SQUARE_CORNER;
  const straight = SIDE - 2 * radius;
  const length = 4 * straight + 2 * Math.PI * radius;
  const corner = (x: number, y: number): string =>
    `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  const rim = {
    d: [
      `M${BASE_SIZE / 2} ${STROKE}`,
      `h${straight / 2} ${corner(1, 1)}`,
      `v${straight} ${corner(-1, 1)}`,
      `h${-straight} ${corner(-1, -1)}`,
      `v${-straight} ${corner(1, -1)} z`
    ].join(' '),
    fill: 'none',
    strokeWidth: STROKE
  };

  return (
    <View aria-hidden style={{ position: 'absolute', top: 0, left: 0 }}>
      <Svg width={size} height={size} viewBox={`0 0 ${BASE_SIZE} ${BASE_SIZE}`}>
        <Path {...rim} stroke={PALETTE['rest-tint']} />
        <Path
          {...rim}
          stroke={PALETTE.rest}
          strokeLinecap="round"
          strokeDasharray={[length * share, length]}
        />
      </Svg>
    </View>
  );
}
