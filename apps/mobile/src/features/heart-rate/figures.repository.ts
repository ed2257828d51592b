import type { LocalStore, LocalValue, Topic } from '@/db/store.types';
import { leaveForLater } from '@/db/values';
import { withHeartRate } from '@ironcue/domain/heart-rate/summary';
import { Refusal } from '@ironcue/domain/problems';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

const REMEMBERED = 3;

export const RECORDED: LocalValue<string[]> = {
  key: 'heart-rate-recorded',
  schema: z.array(z.string()),
  initial: []
};

interface FigureKeeper {
  /** This device is recording that session. */
  adopt(sessionId: string): void;
  stop(): void;
}

/**
 * Keeps the average and maximum true on the last workouts recorded here.
 * Another device or the server can end one without holding all its samples.
 */
export function keepFigures({
  local,
  workouts,
  heartRate,
  subscribe
}: LocalStore): FigureKeeper {
  const turns = new Mutex();
  // Each correction is made once, or two devices with different samples would never rest.
  const corrected = new Set<string>();

  function inTurn(work: () => Promise<void>): void {
    turns.runExclusive(work).catch((error: unknown) => {
      // A refusal means that the workout was deleted meanwhile.
      if (!(error instanceof Refusal)) {
        leaveForLater(error);
      }
    });
  }

  async function correct(id: string): Promise<void> {
    const workout = await workouts.get(id);

    if (workout?.session.state !== 'finished') {
      return;
    }

    const samples = await heartRate.samples(id);
    const [held, due] = [workout, withHeartRate(workout, samples)].map(
      ({ session }) => `${session.hrAvg}/${session.hrMax}`
    );
    const correction = [id, held, due].join();

    if (held !== due && !corrected.has(correction)) {
      // With the earliest stamp, it undoes no edit or deletion made elsewhere.
      await workouts.update(
        id,
        latest => withHeartRate(latest, samples),
        workout.session.startedAt
      );
      corrected.add(correction);
    }
  }

  async function check(topics: ReadonlySet<Topic>): Promise<void> {
    for (const id of await local.get(RECORDED)) {
      if (topics.has(`workout:${id}`) || topics.has(`heart-rate:${id}`)) {
        await correct(id);
      }
    }
  }

  // A pull can end a workout while no screen is open.
  inTurn(async () => {
    for (const id of await local.get(RECORDED)) {
      if ((await workouts.get(id))?.session.hrMax === null) {
        await correct(id);
      }
    }
  });

  return {
    stop: subscribe(topics => inTurn(() => check(topics))),
    adopt: sessionId =>
      inTurn(async () => {
        const ids = new Set(await local.get(RECORDED)).add(sessionId);

        await local.set(RECORDED, [...ids].slice(-REMEMBERED));
      })
  };
}
