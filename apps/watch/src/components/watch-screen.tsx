import type { WatchSet } from '@ironcue/domain/watch/protocol';
import { faceOf } from '@ironcue/domain/watch/wrist';
import { CurrentSet } from '@ironcue/watch/components/current-set';
import { Line } from '@ironcue/watch/components/line';
import { Notice } from '@ironcue/watch/components/notice';
import { RestRim } from '@ironcue/watch/components/rest-rim';
import { StatusRow } from '@ironcue/watch/components/status-row';
import {
  BASE_SIZE,
  DialContext,
  PALETTE,
  type Dial
} from '@ironcue/watch/look';
import { useNow } from '@ironcue/watch/use-now';
import type { Watch } from '@ironcue/watch/watch.store';
import { WORDS } from '@ironcue/watch/words';
import { impactAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

interface Props {
  watch: Watch;
  dial: Dial;
}

export function WatchScreen({ watch, dial }: Props): ReactNode {
  const { wrist, inRange, tappedAtMs, unsaved } = useStore(watch.state);
  const { subject, rest, bpm, setsDone, unsent, justTicked } = faceOf(
    wrist,
    tappedAtMs,
    useNow(watch.clock)
  );
  const scale = dial.size / BASE_SIZE;
  const ready = unsaved ? 'retry' : 'done';
  const warning = [
    unsaved && WORDS.unsaved,
    // In range, the phone's answer takes a moment; that is no news.
    unsent > 0 && !(inRange && justTicked) && WORDS.unsent(unsent),
    !inRange && WORDS.away
  ].find(Boolean);

  async function tick(set: WatchSet): Promise<void> {
    if (await watch.tick(set)) {
      await impactAsync();
    }
  }

  return (
    <DialContext value={dial}>
      <View
        style={{
          alignItems: 'center',
          backgroundColor: PALETTE.page,
          height: dial.size,
          paddingTop: 14 * scale,
          width: dial.size
        }}
      >
        {rest && <RestRim share={rest.share} />}
        <StatusRow rest={rest} bpm={bpm} />
        {typeof subject === 'string' ? (
          <Notice reason={subject} setsDone={setsDone} />
        ) : (
          <CurrentSet
            set={subject}
            stage={justTicked ? 'logged' : ready}
            onPress={() => void tick(subject)}
          />
        )}
        <View
          aria-live="polite"
          style={{ height: 27 * scale, paddingTop: scale }}
        >
          <Line variant="small" tone="caution">
            {warning}
          </Line>
        </View>
      </View>
    </DialContext>
  );
}
