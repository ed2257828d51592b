import { SwitchRow } from '@/components/ui/switch-row';
import { systemClock } from '@ironcue/domain/clock';
import { WatchScreen } from '@ironcue/watch/components/watch-screen';
import { BASE_SIZE } from '@ironcue/watch/look';
import { startWatch, type Watch } from '@ironcue/watch/watch.store';
import type { LocalWatchLink } from '@test/fakes/watch-link';
import { randomUUID } from 'expo-crypto';
import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode
} from 'react';
import { View } from 'react-native';

// A watch runs on while nobody looks at it.
const running = new WeakMap<LocalWatchLink, Watch>();

function watchOn(link: LocalWatchLink): Watch {
  const watch =
    running.get(link) ??
    startWatch({ link: link.wrist, clock: systemClock, newId: randomUUID });

  running.set(link, watch);

  return watch;
}

/** The Wear OS app's own screen. Opening this tab pairs it with the phone. */
export function WatchTools({ watch }: { watch: LocalWatchLink }): ReactNode {
  const reach = useSyncExternalStore(watch.onReach, watch.reach);
  const [round, setRound] = useState(true);

  useEffect(() => {
    if (watch.reach() === 'unpaired') {
      watch.setReach('near');
    }
  }, [watch]);

  return (
    <View className="flex-row items-center gap-4 pt-3">
      <View
        role="group"
        aria-label="Watch screen"
        className="overflow-hidden"
        style={{ borderRadius: round ? BASE_SIZE : 32 }}
      >
        <WatchScreen watch={watchOn(watch)} dial={{ size: BASE_SIZE, round }} />
      </View>
      <View className="flex-1">
        <SwitchRow
          title="In range"
          on={reach === 'near'}
          onChange={near => watch.setReach(near ? 'near' : 'away')}
        />
        <SwitchRow title="Round" on={round} onChange={setRound} />
      </View>
    </View>
  );
}
