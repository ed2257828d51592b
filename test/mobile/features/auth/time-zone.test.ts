import { reportTimeZone } from '@/features/auth/time-zone.repository';
import { Unreachable } from '@/services/api/api';
import { createHttpApi } from '@/services/api/http-api';
import { withServer } from '@test/mobile/sync/support';
import { expect, it } from 'vitest';

const signUp = withServer();

async function traveller() {
  const lifter = await signUp();
  const { server, account } = lifter;
  const http = createHttpApi(server.url);
  const api = {
    request: request => http.request({ ...request, token: account.token })
  };

  return {
    ...lifter,
    /** The profile's zone after the device opens in `zone`. */
    async openIn({ store }, zone: string) {
      await reportTimeZone(api, store, zone);

      return (await account.get('/users/me')).body.timeZone;
    }
  };
}

it('follows the phone that travels, whatever the tablet at home says', async () => {
  const { phone, tablet, openIn } = await traveller();

  expect(await openIn(phone, 'Europe/London')).toBe('Europe/London');
  expect(await openIn(tablet, 'Europe/London')).toBe('Europe/London');
  expect(await openIn(phone, 'Asia/Tokyo')).toBe('Asia/Tokyo');
  expect(await openIn(tablet, 'Europe/London')).toBe('Asia/Tokyo');
  expect(await openIn(phone, 'Europe/London')).toBe('Europe/London');
});

it.for(['UTC', 'Etc/Unknown'])(
  'keeps the zone when a new browser claims %s',
  async zone => {
    const { phone, tablet, openIn } = await traveller();

    await openIn(phone, 'Asia/Tokyo');
    expect(await openIn(tablet, zone)).toBe('Asia/Tokyo');
  }
);

it('reports a move later if it could not at first', async () => {
  const { phone, openIn } = await traveller();
  const offline = { request: () => Promise.reject(new Unreachable()) };

  await expect(
    reportTimeZone(offline, phone.store, 'Asia/Tokyo')
  ).rejects.toThrow(Unreachable);
  expect(await openIn(phone, 'Asia/Tokyo')).toBe('Asia/Tokyo');
});
