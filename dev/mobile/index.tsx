import '@/setup';

import { App } from '@/app';
import { checkForNews } from '@/features/inbox/background-check.service';
import { services } from '@dev/mobile/dev-services';
import { DevPanel } from '@dev/mobile/panel/dev-panel';
import { registerRootComponent } from 'expo';
import { useState, type ReactNode } from 'react';

function DevApp(): ReactNode {
  const [launches, setLaunches] = useState(0);

  return (
    <DevPanel onRelaunch={() => setLaunches(launches + 1)}>
      <App key={launches} services={services} />
    </DevPanel>
  );
}

services.push.onWake(() => checkForNews(services));
registerRootComponent(DevApp);
