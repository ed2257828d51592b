import { afterAll, beforeAll, describe, expect, vi } from 'vitest';

/** Each has the offset in its name in January, and a clock change on both dates. */
const ZONES = [
  {
    name: 'UTC−8',
    zone: 'America/Los_Angeles',
    hours: -8,
    changes: ['2026-03-08', '2026-11-01']
  },
  {
    name: 'UTC+2',
    zone: 'Europe/Helsinki',
    hours: 2,
    changes: ['2026-03-29', '2026-10-25']
  },
  {
    name: 'UTC+13',
    zone: 'Pacific/Auckland',
    hours: 13,
    changes: ['2026-09-27', '2026-04-05']
  }
];

export function inEachZone(tests: (zone: (typeof ZONES)[number]) => void) {
  describe.each(ZONES)('at $name', each => {
    beforeAll(() => {
      vi.stubEnv('TZ', each.zone);
      expect(new Date('2026-01-15').getTimezoneOffset()).toBe(each.hours * -60);
    });
    afterAll(() => void vi.unstubAllEnvs());

    tests(each);
  });
}
