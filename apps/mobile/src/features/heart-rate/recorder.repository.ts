import { OPEN_CHUNK } from '@/db/heart-rate';
import type { LocalStore } from '@/db/store.types';
import { leaveForLater } from '@/db/values';
import { groupBy } from '@ironcue/domain/collections';
import {
  packSamples,
  unpackSamples,
  type Sample
} from '@ironcue/domain/heart-rate/chunk';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';

const SAVE_EVERY_MS = 5000;
const CHUNK_SAMPLES = 300;

interface Recorder {
  add(sessionId: string, sample: Sample): Promise<void>;
  /** Saves every reading so far, and hands the open chunk to sync. */
  close(): Promise<void>;
}

function createRecorder({ local, heartRate }: LocalStore): Recorder {
  const turns = new Mutex();
  const unsaved: (Sample & { sessionId: string })[] = [];
  let savedMs = 0;

  async function append(sessionId: string, added: Sample[]): Promise<void> {
    const held = await local.get(OPEN_CHUNK);
    const earlier = held?.sessionId === sessionId ? unpackSamples([held]) : [];
    const open =
      earlier.length > 0 && earlier.length < CHUNK_SAMPLES ? held : null;
    // Ids are random, so two devices that record one workout share no chunk.
    const chunks = packSamples(
      sessionId,
      open ? [...earlier, ...added] : added
    ).map((chunk, index) => ({
      ...chunk,
      id: open && index === 0 ? open.id : randomUUID()
    }));
    const last = chunks.pop() ?? null;

    await heartRate.put(held && !open ? [held, ...chunks] : chunks);
    await local.set(OPEN_CHUNK, last);
  }

  async function save(): Promise<void> {
    const { length } = unsaved;

    for (const [id, added] of groupBy(unsaved, ({ sessionId }) => sessionId)) {
      await append(id, added);
    }

    unsaved.splice(0, length);
  }

  async function close(): Promise<void> {
    await save();

    const open = await local.get(OPEN_CHUNK);

    if (open) {
      await heartRate.put([open]);
      await local.set(OPEN_CHUNK, null);
    }
  }

  return {
    // The readings set the pace, since Android stops timers behind a locked screen.
    async add(sessionId, sample) {
      unsaved.push({ ...sample, sessionId });

      if (Math.abs(sample.t - savedMs) >= SAVE_EVERY_MS) {
        savedMs = sample.t;
        await turns.runExclusive(save).catch(leaveForLater);
      }
    },
    close: () => turns.runExclusive(close).catch(leaveForLater)
  };
}

const recorders = new WeakMap<LocalStore, Recorder>();

export function recorderOf(store: LocalStore): Recorder {
  const recorder = recorders.get(store) ?? createRecorder(store);

  recorders.set(store, recorder);

  return recorder;
}
