import '@/setup';

import { App } from '@/app';
import { checkForNews } from '@/features/inbox/background-check.service';
import { keepOfflineCopy } from '@/services/offline-copy/keep-offline-copy';
import { createPlatformServices } from '@/services/platform-services';
import { serverAddress } from '@/services/server-address';
import { registerRootComponent } from 'expo';

const services = createPlatformServices(serverAddress());

keepOfflineCopy();
services.push.onWake(() => checkForNews(services));
registerRootComponent(() => <App services={services} />);
