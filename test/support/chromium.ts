import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** If it finds none, Playwright looks for a Chromium of its own. */
export function findChromium(...preferred: string[]) {
  const folders = (process.env.PATH ?? '').split(delimiter);

  return (
    process.env.CHROMIUM_PATH ??
    [...preferred, ...NAMES]
      .flatMap(name => folders.map(folder => join(folder, name)))
      .find(existsSync)
  );
}

const FEATURES_OFF = [
  // Each new context would start two renderers that no page uses.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Chromium reads only the last list, so this one repeats Playwright's.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning'
];

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-quic', `--disable-features=${FEATURES_OFF.join()}`]
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'UTC',
  hasTouch: true
};

export const DESKTOP = {
  viewport: { width: 1280, height: 800 },
  hasTouch: false
};
