import type { Face } from '@ironcue/domain/watch/wrist';
import { Line } from '@ironcue/watch/components/line';
import { PALETTE, useScale } from '@ironcue/watch/look';
import { WORDS } from '@ironcue/watch/words';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  reason: Extract<Face['subject'], string>;
  setsDone: number;
}

/** Why there is no set to do, and what to do about it. */
export function Notice({ reason, setsDone }: Props): ReactNode {
  const scale = useScale();
  const trained = reason === 'allDone' || reason === 'more';
  const Glyph = trained ? CircleCheck : Dumbbell;

  return (
    <View
      style={{
        alignItems: 'center',
        flex: 1,
        gap: 5 * scale,
        paddingTop: 8 * scale,
        width: 136 * scale
      }}
    >
      <Glyph size={30 * scale} color={trained ? PALETTE.done : PALETTE.quiet} />
      <Line role="heading" variant="title">
        {trained ? WORDS.setsDone(setsDone) : WORDS.titles[reason]}
      </Line>
      <Line variant="small" tone="quiet">
        {WORDS.advice[reason]}
      </Line>
    </View>
  );
}
