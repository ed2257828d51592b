import type { Page } from '@playwright/test';

// Runs in the page. Like Chrome without flags, it has no getDevices.
function install() {
  const measurement = Object.assign(new EventTarget(), {
    async startNotifications() {
      strap.notifying = true;
    }
  });
  const gatt = {
    connected: false,
    async connect() {
      strap.connects += 1;

      if (!strap.on) {
        throw new DOMException('Connection attempt failed.', 'NetworkError');
      }

      return Object.assign(gatt, { connected: true });
    },
    disconnect() {
      if (gatt.connected) {
        gatt.connected = strap.notifying = false;
        device.dispatchEvent(new Event('gattserverdisconnected'));
      }
    },
    getPrimaryService: async service =>
      service.startsWith('0000180d') && {
        getCharacteristic: async id => id.startsWith('00002a37') && measurement
      }
  };
  const device = Object.assign(new EventTarget(), {
    id: 'strap',
    name: 'Chest strap 4F21',
    gatt
  });
  const strap = { on: true, bpm: 132, connects: 0, notifying: false };

  setInterval(() => {
    if (!strap.on) {
      gatt.disconnect();
    } else if (strap.notifying) {
      measurement.value = new DataView(Uint8Array.of(6, strap.bpm).buffer);
      measurement.dispatchEvent(new Event('characteristicvaluechanged'));
    }
  }, 500);
  window.strap = strap;
  Object.defineProperty(navigator, 'bluetooth', {
    value: { requestDevice: async () => device }
  });
}

/** Reloads the page with a strap in range. Gives a function that changes the strap and reports on it. */
export async function bringStrap(page: Page) {
  await page.addInitScript(install);
  await page.reload();

  return (change = {}) =>
    page.evaluate(fields => Object.assign(window.strap, fields), change);
}
