import { createPlatformCrashReports } from '@/services/crashes/platform-crash-reports';
import Bugsnag from '@bugsnag/expo';
import { waitFor } from '@testing-library/react-native';

// Bugsnag's own library, over doubles of the native modules and of `fetch`.
jest.mock('@react-native-community/netinfo', () => ({
  fetch: async () => ({ isConnected: true }),
  addEventListener() {}
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async () => 'hash'
}));
jest.mock('expo-secure-store', () => ({ getItem() {}, setItem() {} }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'cache' } },
  Directory: class {
    exists = true;
    list = () => [];
  },
  File: class {
    create() {}
    write(queued) {
      mockReports.push(JSON.parse(queued).opts.body);
    }
  }
}));

const PRIVATE = ['ana@example.com', 'Bearer s3cret', 'sore knee', '187 bpm'];
const mockReports: string[] = [];

test('Bugsnag starts only with a key, and its reports hold nothing private', async () => {
  let crash;

  globalThis.fetch = async (_url, { body }) => {
    mockReports.push(body);

    return { ok: true, text: async () => '' };
  };
  jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(() => {});
  jest
    .spyOn(ErrorUtils, 'setGlobalHandler')
    .mockImplementation(handler => (crash = handler));

  for (const level of ['debug', 'info', 'warn']) {
    jest.spyOn(console, level).mockImplementation(() => {});
  }

  expect(createPlatformCrashReports('').enabled).toBe(false);
  expect(Bugsnag.isStarted()).toBe(false);

  const crashes = createPlatformCrashReports(
    '0123456789abcdef0123456789abcdef'
  );
  // Each line after the first looks like a frame of the stack.
  const message = PRIVATE.map(text => `\n at ${text} 10:30`).join('');

  await new Promise(resolve => setTimeout(resolve));
  console.warn(message);
  crashes.report(new TypeError(message, { cause: new RangeError(message) }));
  crashes.report(new Error('failed', { cause: { [PRIVATE[0]]: PRIVATE } }));
  crashes.report({ notes: PRIVATE });
  crashes.report(message);
  crash(new SyntaxError(message), true);
  await waitFor(() => expect(mockReports).toHaveLength(5));

  const events = mockReports.map(report => JSON.parse(report).events[0]);

  expect(PRIVATE.filter(text => mockReports.join().includes(text))).toEqual([]);
  expect(events[0]).toMatchObject({
    severity: 'error',
    exceptions: [{ errorClass: 'TypeError' }, { errorClass: 'RangeError' }]
  });
  expect(events[0].exceptions[0].stacktrace[0].file).toContain(
    'crash-reports.test'
  );
  expect(events[4]).toMatchObject({
    unhandled: true,
    exceptions: [{ errorClass: 'SyntaxError' }]
  });

  for (const { user, device, breadcrumbs } of events) {
    expect([user, device.id, breadcrumbs]).toEqual([{}, undefined, []]);
  }
});
