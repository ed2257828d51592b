import { App } from '@/app';
import { checkForNews } from '@/features/inbox/background-check.service';
import { createPlatformServices } from '@/services/platform-services';
import { DevPanel } from '@dev/mobile/dev-panel';
import { SERVER } from '@dev/mobile/dev-server';
import { createLocalPush } from '@dev/mobile/local-push';
import { registerRootComponent } from 'expo';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

const platform = createPlatformServices(SERVER);
const services = { ...platform, push: createLocalPush(platform.push) };

function DevApp(): ReactNode {
  const [launches, setLaunches] = useState(0);

  return (
    <View className="flex-1">
      <App key={launches} services={services} />
      <DevPanel
        services={services}
        onRelaunch={() => setLaunches(launches + 1)}
      />
    </View>
  );
}

services.push.onWake(() => checkForNews(services));
registerRootComponent(DevApp);
