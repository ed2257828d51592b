import { App } from '@/app';
import { createPlatformServices } from '@/services/platform-services';
import { serverAddress } from '@/services/server-address';
import { registerRootComponent } from 'expo';

const services = createPlatformServices(serverAddress());

registerRootComponent(() => <App services={services} />);
