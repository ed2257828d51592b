async function installLatest(): Promise<void> {
  const { serviceWorker } = navigator;
  const installed = await serviceWorker.getRegistration();

  await (installed ? installed.update() : serviceWorker.register('/sw.js'));
}

function tryInstall(): void {
  // It fails offline, and where the browser forbids service workers. The app
  // runs without one, and the next event tries again.
  installLatest().catch(() => {});
}

/** Has the service worker (web/service-worker.ts) hold the server's latest release. */
export function keepOfflineCopy(): void {
  window.addEventListener('load', tryInstall);
  window.addEventListener('online', tryInstall);
  document.addEventListener('visibilitychange', tryInstall);
}
