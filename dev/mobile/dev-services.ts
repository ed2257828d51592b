import { createPlatformServices } from '@/services/platform-services';
import { serverAddress } from '@/services/server-address';
import { createLocalPush } from '@dev/mobile/local-push';
import { createFakeHealthStore } from '@test/fakes/health-store';
import { createFakeMonitor } from '@test/fakes/heart-rate-monitor';
import { createLocalWatchLink } from '@test/fakes/watch-link';

const platform = createPlatformServices(serverAddress());

/** The real services, with stand-ins for what a laptop lacks. */
export const services = {
  ...platform,
  health: createFakeHealthStore(),
  monitor: createFakeMonitor(),
  push: createLocalPush(platform.push),
  watch: createLocalWatchLink()
};
