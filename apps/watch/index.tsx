import { FONT_FILES } from '@/theme/typefaces';
import { systemClock } from '@ironcue/domain/clock';
import {
  createWearLink,
  type WearModule
} from '@ironcue/domain/watch/wear-link';
import { WatchScreen } from '@ironcue/watch/components/watch-screen';
import { PALETTE } from '@ironcue/watch/look';
import { startWatch } from '@ironcue/watch/watch.store';
import { registerRootComponent, requireNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const wear = requireNativeModule<WearModule>('WearLink');
const round = wear.isRound();
const watch = startWatch({
  link: createWearLink(wear, 'watch', console.error),
  clock: systemClock,
  newId: randomUUID
});

function WatchApp(): ReactNode {
  const { width, height } = useWindowDimensions();
  const [loaded, failure] = useFonts(FONT_FILES);

  return (
    <View
      style={{
        alignItems: 'center',
        backgroundColor: PALETTE.page,
        flex: 1,
        justifyContent: 'center'
      }}
    >
      {(loaded || failure) && (
        <WatchScreen
          watch={watch}
          dial={{ size: Math.min(width, height), round }}
        />
      )}
    </View>
  );
}

registerRootComponent(WatchApp);
