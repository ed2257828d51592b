import {
  heartRateChunkSchema,
  unpackSamples
} from '@ironcue/domain/heart-rate/chunk';
import { parseMeasurement } from '@ironcue/domain/heart-rate/measurement';
import { runs } from '@test/support/junk';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const RUN = runs(2000);
const isRate = bpm => Number.isInteger(bpm) && bpm >= 30 && bpm <= 240;

it('any bytes give a plausible rate or a named fault', () =>
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 24 }), bytes => {
      const { bpm, fault } = parseMeasurement(bytes);

      expect(fault ?? isRate(bpm)).toBeOneOf([
        true,
        'truncated',
        'noContact',
        'outOfRange'
      ]);
    }),
    RUN
  ));

it('a rate is read whatever other flags and fields come with it', () =>
  fc.assert(
    fc.property(
      fc.nat(255).filter(flags => (flags & 0b110) !== 0b100),
      fc.integer({ min: 30, max: 240 }),
      fc.uint8Array(),
      (flags, bpm, rest) => {
        const rate = flags & 1 ? [bpm, 0] : [bpm];

        expect(
          parseMeasurement(Uint8Array.of(flags, ...rate, ...rest))
        ).toEqual({ bpm });
      }
    ),
    RUN
  ));

it('any packed text is refused, or holds only plausible rates', () => {
  const chunks = fc
    .sample(
      fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.stringMatching(/^[\da-z]{0,12}$/)
      ),
      RUN
    )
    .flatMap(
      samples =>
        heartRateChunkSchema.safeParse({
          sessionId: 'session',
          startedAt: '2026-03-02T10:00:00Z',
          samples
        }).data ?? []
    );
  const rates = chunks
    .flatMap(chunk => unpackSamples([chunk]))
    .map(({ bpm }) => bpm);

  expect(rates).not.toEqual([]);
  expect(rates.filter(bpm => !isRate(bpm))).toEqual([]);
});
