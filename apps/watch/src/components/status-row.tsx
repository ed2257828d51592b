import { formatClock } from '@ironcue/domain/clock';
import type { Face } from '@ironcue/domain/watch/wrist';
import { Line } from '@ironcue/watch/components/line';
import { PALETTE, useScale } from '@ironcue/watch/look';
import { WORDS } from '@ironcue/watch/words';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const ROW = { flexDirection: 'row', alignItems: 'center' } as const;

export function StatusRow({
  rest,
  bpm
}: Pick<Face, 'rest' | 'bpm'>): ReactNode {
  const scale = useScale();
  const left = rest && formatClock(rest.seconds);

  return (
    <View style={{ ...ROW, gap: 7 * scale, height: 26 * scale }}>
      {left !== null && (
        <Line
          role="timer"
          aria-label={WORDS.rest(left)}
          variant={bpm === null ? 'figure' : 'title'}
          tone="rest"
        >
          {left}
        </Line>
      )}
      {bpm !== null && (
        <View
          accessible
          role="img"
          aria-label={WORDS.pulse(bpm)}
          style={{ ...ROW, gap: 2 * scale }}
        >
          <Heart size={11 * scale} color={PALETTE.alert} fill={PALETTE.alert} />
          <Line variant={rest ? 'name' : 'title'} tone="alert">
            {bpm}
          </Line>
        </View>
      )}
    </View>
  );
}
