import { idSchema, instantSchema } from '@ironcue/domain/fields';
import { LIMITS } from '@ironcue/domain/limits';
import { because } from '@ironcue/domain/problems';
import { z } from 'zod';

export interface Sample {
  /** Milliseconds since 1970. Stored to the second. */
  t: number;
  bpm: number;
}

// Part of the stored format: a sample is three base-36 digits that hold
// (seconds since the sample before) × 256 + bpm.
const DIGITS = 3;
const RADIX = 36;
const BPM_VALUES = 256;
const LONGEST_STEP_MS = 180_000;
const MOST_SAMPLES = 3600;

export function isPlausible(bpm: number): boolean {
  return bpm >= LIMITS.bpm.min && bpm <= LIMITS.bpm.max;
}

function numbersIn(packed: string): number[] {
  return Array.from({ length: packed.length / DIGITS }, (_, index) =>
    parseInt(packed.slice(index * DIGITS, (index + 1) * DIGITS), RADIX)
  );
}

const UNREADABLE = { abort: true, ...because('bad_samples') };

export const heartRateChunkSchema = z.object({
  sessionId: idSchema,
  startedAt: instantSchema,
  samples: z
    .string()
    .max(MOST_SAMPLES * DIGITS, UNREADABLE)
    .regex(/^(?:[0-9a-z]{3})+$/, UNREADABLE)
    .refine(
      packed => numbersIn(packed).every(n => isPlausible(n % BPM_VALUES)),
      because('bpm_range')
    )
});

export type HeartRateChunkData = z.output<typeof heartRateChunkSchema>;
export type HeartRateChunk = HeartRateChunkData & { id: string };

/** In order and one a second. Of two in a second the higher stays, so no peak is lost. */
function tidied(samples: Sample[]): Sample[] {
  const bySecond = new Map<number, number>();

  for (const { t, bpm } of samples) {
    const second = Math.floor(t / 1000) * 1000;

    if (isPlausible(bpm)) {
      bySecond.set(
        second,
        Math.max(Math.round(bpm), bySecond.get(second) ?? 0)
      );
    }
  }

  return [...bySecond]
    .map(([t, bpm]) => ({ t, bpm }))
    .sort((a, b) => a.t - b.t);
}

/** Takes any number of samples in any order, and drops the implausible ones. */
export function packSamples(
  sessionId: string,
  samples: Sample[]
): HeartRateChunkData[] {
  const chunks: HeartRateChunkData[] = [];
  let previous = 0;

  for (const { t, bpm } of tidied(samples)) {
    let chunk = chunks.at(-1);

    if (
      !chunk ||
      chunk.samples.length === MOST_SAMPLES * DIGITS ||
      t - previous > LONGEST_STEP_MS
    ) {
      chunk = { sessionId, startedAt: new Date(t).toISOString(), samples: '' };
      chunks.push(chunk);
      previous = t;
    }

    chunk.samples += (((t - previous) / 1000) * BPM_VALUES + bpm)
      .toString(RADIX)
      .padStart(DIGITS, '0');
    previous = t;
  }

  return chunks;
}

/** One trace, even from the overlapping chunks of two devices. */
export function unpackSamples(
  chunks: Omit<HeartRateChunkData, 'sessionId'>[]
): Sample[] {
  return tidied(
    chunks.flatMap(({ startedAt, samples }) => {
      let t = Date.parse(startedAt);

      return numbersIn(samples).map(number => {
        t += Math.floor(number / BPM_VALUES) * 1000;

        return { t, bpm: number % BPM_VALUES };
      });
    })
  );
}
