// Answers for the app's own files and pages. Anything else, the API above all,
// matches no route and goes to the network.
import {
  PrecacheController,
  PrecacheRoute,
  type PrecacheEntry
} from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
declare const RELEASE_FILES: PrecacheEntry[];

const PAGES = /^\/(app(\/.*)?)?(\?.*)?$/;
const HASHED_FILES = /^\/(_expo|assets)\//;
/** Such a cache is named after the pages that were open when its release ended. */
const RETIRED = 'retired';

// Safari plays the rest chime only if it is answered in ranges.
const release = new PrecacheController({
  plugins: [new RangeRequestsPlugin()]
});

/** An open page goes on with its own release, whose files have left the server. */
async function retireLastRelease(): Promise<void> {
  const pages = (await self.clients.matchAll()).map(({ id }) => id);

  for (const name of await caches.keys()) {
    if (name.startsWith(RETIRED) && !pages.some(id => name.includes(id))) {
      await caches.delete(name);
    }
  }

  const staying = new Set(release.getURLsToCacheKeys().values());
  const current = await caches.open(release.strategy.cacheName);
  const retired = await caches.open([RETIRED, ...pages].join(' '));

  for (const { url } of await current.keys()) {
    const file = !staying.has(url) && (await current.match(url));

    if (file) {
      await retired.put(url, file);
    }
  }
}

async function takeOver(event: ExtendableEvent): Promise<void> {
  await retireLastRelease();

  // This deletes all files but this release's, so also those of a newer one on its way.
  if (!self.registration.installing && !self.registration.waiting) {
    await release.activate(event);
  }

  // The first visit's page, too, must outlast the network.
  await self.clients.claim();
}

release.addToCacheList(RELEASE_FILES);

self.addEventListener('install', event => {
  // Waiting for every tab to close would keep a pinned tab on an old release for good.
  void self.skipWaiting();
  event.waitUntil(release.install(event));
});
self.addEventListener('activate', event => event.waitUntil(takeOver(event)));

registerRoute(new PrecacheRoute(release));
registerRoute(
  new NavigationRoute(release.createHandlerBoundToURL('/index.html'), {
    allowlist: [PAGES]
  })
);
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && HASHED_FILES.test(url.pathname),
  async ({ request }) => (await caches.match(request.url)) ?? fetch(request)
);
