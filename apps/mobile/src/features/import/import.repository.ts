import type { Arrival, Counts, Progress, Undone } from '@/db/bulk/bulk.types';
import type { LocalStore } from '@/db/store.types';
import type {
  Destination,
  OpenedFile,
  Preview
} from '@/features/import/import.types';
import { partOf } from '@/features/import/pace.utils';
import { PAST_IMPORTS, type PastImport } from '@/features/import/past-imports';
import { readUsedIds } from '@/features/library/library.repository';
import { localDateOf } from '@ironcue/domain/dates';
import type { Answers, Pace } from '@ironcue/domain/import/reading.types';
import type { Resource } from '@ironcue/domain/sync/resources';
import { randomUUID } from 'expo-crypto';

async function relist(
  { local }: LocalStore,
  receipt: string,
  next: PastImport | null
): Promise<void> {
  const others = (await local.get(PAST_IMPORTS)).filter(
    past => past.receipt !== receipt
  );

  await local.set(PAST_IMPORTS, next ? [next, ...others] : others);
}

async function findUnfinished(
  { local }: LocalStore,
  { name, size }: OpenedFile
): Promise<PastImport | undefined> {
  return (await local.get(PAST_IMPORTS)).find(
    ({ state, fileName, fileSize }) =>
      state === 'adding' && fileName === name && fileSize === size
  );
}

/** Stores nothing of the file. */
export async function previewImport(
  store: LocalStore,
  file: OpenedFile,
  answers: Answers,
  pace?: Pace
): Promise<Preview> {
  const contents = await file.read(answers, partOf(pace, 0, 0.7));
  const survey = await store.bulk.survey(
    await contents.arrivals(contents.matches, partOf(pace, 0.7, 0.9))
  );
  const begun = await findUnfinished(store, file);

  // It was cut short after its last batch.
  if (begun && Object.keys(survey.fresh).length === 0) {
    await relist(store, begun.receipt, { ...begun, state: 'added' });
  }

  return { ...contents, ...survey, file, answers };
}

export async function storeImport(
  { store, clock }: Destination,
  { file, fresh }: Preview,
  arrivals: Arrival[],
  { onProgress }: Progress
): Promise<{ past: PastImport; added: Counts }> {
  // Completing an import that was cut short leaves one thing to undo.
  const begun: PastImport = (await findUnfinished(store, file)) ?? {
    receipt: randomUUID(),
    fileName: file.name,
    fileSize: file.size,
    date: localDateOf(clock.now()),
    workouts: fresh.sessions ?? 0,
    sets: fresh.sets ?? 0,
    state: 'adding'
  };
  const { receipt } = begun;
  const past: PastImport = { ...begun, state: 'added' };

  await relist(store, receipt, begun);

  const added = await store.bulk.add(arrivals, { receipt, onProgress });

  await relist(store, receipt, past);

  return { past, added };
}

async function usedIds(
  store: LocalStore,
  resource: Resource
): Promise<ReadonlySet<string>> {
  if (resource === 'templates') {
    const days = (await store.programmes.list()).flatMap(each => each.days);

    return new Set(days.map(({ templateId }) => templateId));
  }

  return resource === 'exercises' ? readUsedIds(store) : new Set();
}

export async function undoImport(
  store: LocalStore,
  past: PastImport,
  { onProgress }: Progress
): Promise<Undone> {
  await relist(store, past.receipt, { ...past, state: 'undoing' });

  const undone = await store.bulk.undo(past.receipt, {
    inUse: resource => usedIds(store, resource),
    onProgress
  });

  await relist(store, past.receipt, null);

  return undone;
}
