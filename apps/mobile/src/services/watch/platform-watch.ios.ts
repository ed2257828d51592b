import { NO_WATCH } from '@/services/watch/no-watch';
import type { WatchLink } from '@/services/watch/watch-link';
import { reachOf } from '@ironcue/domain/watch/link';
import { TurboModuleRegistry } from 'react-native';
import type { WatchPayload } from 'react-native-watch-connectivity';

type Library = typeof import('react-native-watch-connectivity');
type Stop = () => void;

function ignore(): void {}

export function createPlatformWatch(): WatchLink {
  if (!TurboModuleRegistry.get('WatchConnectivity')) {
    return NO_WATCH;
  }

  // Importing it throws where its native side is not linked.
  const loading = import('react-native-watch-connectivity');

  function listen(start: (library: Library) => Stop[]): Stop {
    const started = loading.then(start);

    return () => void started.then(stops => stops.forEach(stop => stop()));
  }

  return {
    async send(text) {
      const library = await loading;

      library.updateApplicationContext({ text });

      // The context arrives in the system's own time. A message is at once, or never.
      if (await library.getReachability()) {
        library.sendMessage({ text }, ignore, ignore);
      }
    },
    onText(listener) {
      function hear({ text }: WatchPayload): void {
        if (typeof text === 'string') {
          listener(text);
        }
      }

      return listen(({ watchEvents }) => [
        watchEvents.on('message', hear),
        watchEvents.on('user-info', queued => queued.forEach(hear))
      ]);
    },
    onReach: listener =>
      listen(library => {
        async function check(): Promise<void> {
          const [paired, installed, reachable] = await Promise.all([
            library.getIsPaired(),
            library.getIsWatchAppInstalled(),
            library.getReachability()
          ]);

          listener(reachOf({ paired, installed, reachable }));
        }

        void check();

        return [
          library.watchEvents.on('paired', check),
          library.watchEvents.on('installed', check),
          library.watchEvents.on('reachability', check),
          // The first answers can predate the session's activation, which has no event.
          library.watchEvents.on('message', check)
        ];
      })
  };
}
