import { Line } from '@ironcue/watch/components/line';
import { DialContext, PALETTE, useScale } from '@ironcue/watch/look';
import { WORDS } from '@ironcue/watch/words';
import Check from 'lucide-react-native/icons/check';
import { use, type ReactNode } from 'react';
import { Pressable } from 'react-native';

interface Props {
  stage: 'done' | 'logged' | 'retry';
  onPress(): void;
}

export function DoneButton({ stage, onPress }: Props): ReactNode {
  const { round } = use(DialContext);
  const scale = useScale();
  const logged = stage === 'logged';

  return (
    <Pressable
      role="button"
      disabled={logged}
      onPress={onPress}
      style={({ pressed }) => ({
        alignItems: 'center',
        backgroundColor: logged ? PALETTE.done : PALETTE.ember,
        borderRadius: (round ? 24 : 16) * scale,
        flexDirection: 'row',
        gap: 5 * scale,
        height: 48 * scale,
        justifyContent: 'center',
        transform: [{ scale: pressed ? 0.97 : 1 }],
        width: (round ? 132 : 164) * scale
      })}
    >
      <Check size={19 * scale} strokeWidth={3} color={PALETTE['on-ember']} />
      <Line variant="title" tone="on-ember">
        {WORDS[stage]}
      </Line>
    </Pressable>
  );
}
