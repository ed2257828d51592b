import type {
  LocalStore,
  LocalValue,
  StoreQuery,
  Topic
} from '@/db/store.types';
import { localTopic, onWriteTo } from '@/db/topics';
import { leaveForLater } from '@/db/values';
import type { ServerQuery } from '@/providers/server-query';
import { readAllPages } from '@/services/api/read-all-pages';
import type { MonitorName } from '@/services/monitor/heart-rate-monitor';
import {
  heartRateChunkSchema,
  unpackSamples,
  type Sample
} from '@ironcue/domain/heart-rate/chunk';
import { z } from 'zod';

export const PAIRED_MONITOR: LocalValue<MonitorName | null> = {
  key: 'paired-monitor',
  schema: z.object({ id: z.string(), name: z.string().nullable() }).nullable(),
  initial: null
};

type OnId = (id: string | null) => void;

/** Tells of the id at once, and then whenever it changes. */
function follow(
  store: LocalStore,
  topic: Topic,
  read: () => Promise<{ id: string } | null | undefined>,
  onId: OnId
): () => void {
  let told: string | null | undefined;
  let reads = 0;

  function check(): void {
    const turn = ++reads;

    read().then(found => {
      const id = found?.id ?? null;

      if (turn === reads && id !== told) {
        told = id;
        onId(id);
      }
    }, leaveForLater);
  }

  const unsubscribe = onWriteTo(store, [topic], check);

  check();

  return () => {
    reads += 1;
    unsubscribe();
  };
}

export function followPairedId(store: LocalStore, onId: OnId): () => void {
  return follow(
    store,
    localTopic(PAIRED_MONITOR),
    () => store.local.get(PAIRED_MONITOR),
    onId
  );
}

export function followActiveId(store: LocalStore, onId: OnId): () => void {
  return follow(
    store,
    'active',
    async () => (await store.workouts.active())?.session,
    onId
  );
}

export function samplesQuery(sessionId: string): StoreQuery<Sample[]> {
  return {
    key: ['heart-rate', sessionId],
    topics: [`heart-rate:${sessionId}`],
    read: ({ heartRate }) => heartRate.samples(sessionId)
  };
}

export function clientSamplesQuery(
  userId: string,
  sessionId: string
): ServerQuery<Sample[]> {
  return {
    key: ['client', userId, 'heart-rate', sessionId],
    read: async api =>
      unpackSamples(
        await readAllPages(api, '/heart-rate-chunks', heartRateChunkSchema, {
          userId,
          sessionId
        })
      )
  };
}
