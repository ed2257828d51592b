import type { WatchSet } from '@ironcue/domain/watch/protocol';
import { DoneButton } from '@ironcue/watch/components/done-button';
import { Line } from '@ironcue/watch/components/line';
import { useScale } from '@ironcue/watch/look';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

/** The characters that fit at full size. */
const FITS = { name: 28, figure: 13 };

interface Props extends ComponentProps<typeof DoneButton> {
  set: WatchSet;
}

export function CurrentSet({ set, ...button }: Props): ReactNode {
  const scale = useScale();
  const { exercise, place, effort, obstacle } = set;

  return (
    <>
      <View style={{ flex: 1, justifyContent: 'center', width: 164 * scale }}>
        <View style={{ paddingHorizontal: 10 * scale }}>
          <Line
            role="heading"
            variant={exercise.length > FITS.name ? 'small' : 'name'}
            numberOfLines={2}
          >
            {exercise}
          </Line>
        </View>
        <Line variant="small" tone="quiet">
          {place}
        </Line>
        {effort !== '' && (
          <Line
            variant={effort.length > FITS.figure ? 'title' : 'figure'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {effort}
          </Line>
        )}
      </View>
      {obstacle ? (
        <View style={{ height: 48 * scale, width: 124 * scale }}>
          <Line variant="name" tone="ember-ink">
            {obstacle}
          </Line>
        </View>
      ) : (
        <DoneButton {...button} />
      )}
    </>
  );
}
