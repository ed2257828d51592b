import type {
  LocalStore,
  LocalValue,
  StoreQuery,
  Topic
} from '@/db/store.types';

export function localTopic({ key }: { key: string }): Topic {
  return `local:${key}`;
}

export function localQuery<Value>(slot: LocalValue<Value>): StoreQuery<Value> {
  return {
    key: ['local', slot.key],
    topics: [localTopic(slot)],
    read: ({ local }) => local.get(slot)
  };
}

/** Calls back after each write to any of the topics, until the result is called. */
export function onWriteTo(
  store: LocalStore,
  topics: Topic[],
  listener: () => void
): () => void {
  return store.subscribe(written => {
    if (topics.some(topic => written.has(topic))) {
      listener();
    }
  });
}
