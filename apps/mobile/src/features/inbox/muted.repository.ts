import type { LocalStore, LocalValue } from '@/db/store.types';
import { localTopic, onWriteTo } from '@/db/topics';
import type { NotificationEvent } from '@ironcue/domain/coaching/notification';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

export type AlertKind = NotificationEvent['kind'] | 'reminder' | 'rest';

/** The kinds that this device keeps quiet about. A kind added later starts on. */
export const MUTED: LocalValue<string[]> = {
  key: 'muted-notifications',
  schema: z.array(z.string()),
  initial: []
};

// Each of two quick switches must start from the other's result.
const changes = new Mutex();

export function setMuted(
  { local }: LocalStore,
  kind: AlertKind,
  muted: boolean
): Promise<void> {
  return changes.runExclusive(async () => {
    const others = (await local.get(MUTED)).filter(other => other !== kind);

    await local.set(MUTED, muted ? [...others, kind] : others);
  });
}

export function onMutedChange(
  store: LocalStore,
  listener: () => void
): () => void {
  return onWriteTo(store, [localTopic(MUTED)], listener);
}
