import '@/setup';
// Compiled now, or the first screen to need them would outlast its test's wait.
import '@/later/parts';

import { App } from '@/app';
import { saveSignIn } from '@/features/auth/saved-sign-in.repository';
import { createFakeAlarms } from '@test/fakes/alarms';
import { createFakeBackend } from '@test/fakes/backend';
import { createFakeClock } from '@test/fakes/clock';
import { createFakeCrashReports } from '@test/fakes/crash-reports';
import { createFakeFiles } from '@test/fakes/files';
import { createFakeHealthStore } from '@test/fakes/health-store';
import { createFakeMonitor } from '@test/fakes/heart-rate-monitor';
import { createFakeNetwork } from '@test/fakes/network';
import { createFakePush } from '@test/fakes/push';
import { createFakeRealtime } from '@test/fakes/realtime';
import { createFakeStorage } from '@test/fakes/storage';
import { createFakeTokens } from '@test/fakes/tokens';
import { createLocalWatchLink } from '@test/fakes/watch-link';
import { configure, render, screen } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

/** The whole app on a phone's preset, with stand-ins for everything outside it. */
export async function openApp({ signedIn = true, ...account } = {}) {
  const network = createFakeNetwork();
  const backend = createFakeBackend({ network, ...account });
  const services = {
    alarms: createFakeAlarms(),
    api: backend.api,
    clock: createFakeClock(),
    crashes: createFakeCrashReports(),
    files: createFakeFiles(),
    health: createFakeHealthStore(),
    monitor: createFakeMonitor(),
    network,
    push: createFakePush(),
    realtime: createFakeRealtime(),
    storage: createFakeStorage(),
    tokens: createFakeTokens(),
    watch: createLocalWatchLink()
  };

  if (signedIn) {
    await saveSignIn(services, backend.signedIn());
  }

  render(<App services={services} />);
  await screen.findAllByRole('heading');

  return {
    ...services,
    backend,
    /** As if the app had been killed and opened again. */
    async relaunch(whileClosed = () => {}) {
      services.storage.restart();
      screen.unmount();
      whileClosed();
      render(<App services={services} />);
      await screen.findAllByRole('heading');
    }
  };
}
