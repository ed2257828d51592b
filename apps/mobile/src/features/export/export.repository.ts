import type { LocalStore } from '@/db/store.types';
import { pause } from '@/lib/pause';
import { ApiError, Unreachable, type Api } from '@/services/api/api';
import type { OutgoingFile } from '@/services/files/files';
import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import { compareText } from '@ironcue/domain/collections';
import { localDateOf } from '@ironcue/domain/dates';
import {
  ACCOUNT_LISTS,
  type AccountList,
  type AccountPages,
  type BackupHead
} from '@ironcue/domain/export/backup-format';
import { writeBackup } from '@ironcue/domain/export/write-backup';
import { isInCsv, writeCsv } from '@ironcue/domain/export/write-csv';
import { isInHistory, type Workout } from '@ironcue/domain/training/workout';
import { z } from 'zod';

// Training comes from the device, which also has what is unsent or set aside.

export type ExportFormat = 'json' | 'csv';

interface Request {
  store: LocalStore;
  api: Api;
  user: BackupHead['user'];
  now: Date;
  /** 0 to 1. It reaches 1 as the file's content is read. */
  onProgress(share: number): void;
}

export interface Export {
  file: OutgoingFile;
  workouts: number;
  /** The server's lists were wanted and could not be had. */
  trainingOnly: boolean;
}

const PAGE = 50;

const onePageSchema = z.array(z.unknown()).transform(items => [items]);
const accountSchema = z.object(
  Object.fromEntries(
    ACCOUNT_LISTS.map(list => [list, onePageSchema])
  ) as Record<AccountList, typeof onePageSchema>
);

async function fetchAccount(api: Api): Promise<AccountPages | undefined> {
  try {
    return await api.request({
      method: 'GET',
      path: '/users/me/export',
      query: { only: 'account' },
      reply: accountSchema
    });
  } catch (error) {
    if (error instanceof Unreachable || error instanceof ApiError) {
      return undefined;
    }

    throw error;
  }
}

type Pass = <Item, Result>(
  items: Item[],
  read: (item: Item) => Result[] | Promise<Result[]>
) => AsyncGenerator<Result[]>;

/** Each pass goes through the history a page at a time, for an equal share of the progress. */
function inPasses(count: number, onProgress: Request['onProgress']): Pass {
  let finished = 0;

  return async function* (items, read) {
    for (let start = 0; start < items.length; start += PAGE) {
      onProgress((finished + start / items.length) / count);
      await pause();

      const page = items.slice(start, start + PAGE);

      yield (await Promise.all(page.map(read))).flat();
    }

    onProgress(++finished / count);
  };
}

async function readWorkouts(store: LocalStore, pass: Pass): Promise<Workout[]> {
  const workouts: Workout[] = [];
  const pages = pass(await store.workouts.ids(), async id => [
    await store.workouts.get(id)
  ]);

  for await (const page of pages) {
    workouts.push(...page.filter(workout => workout !== null));
  }

  return workouts.sort(
    ({ session: a }, { session: b }) =>
      compareText(a.startedAt, b.startedAt) || compareText(a.id, b.id)
  );
}

async function exportJson(request: Request): Promise<Export> {
  const { store, api, user, now, onProgress } = request;
  const pass = inPasses(4, onProgress);
  const [account, workouts] = await Promise.all([
    fetchAccount(api),
    readWorkouts(store, pass)
  ]);
  const training = {
    exercises: [await store.exercises.list()],
    templates: [await store.templates.list()],
    programmes: [await store.programmes.list()],
    bodyStats: [await store.bodyStats.list()],
    sessions: pass(workouts, ({ session }) => [session]),
    sets: pass(workouts, ({ sets }) => sets),
    heartRateChunks: pass(workouts, ({ session }) =>
      store.heartRate.chunks(session.id)
    )
  };

  return {
    file: {
      name: `ironcue-${localDateOf(now)}.json`,
      mediaType: 'application/json',
      content: writeBackup(
        { exportedAt: now.toISOString(), user },
        { training, account }
      )
    },
    workouts: workouts.filter(
      workout => isInHistory(workout) || workout.session.state === 'active'
    ).length,
    trainingOnly: !account
  };
}

async function exportCsv({ store, now, onProgress }: Request): Promise<Export> {
  const pass = inPasses(2, onProgress);
  const workouts = await readWorkouts(store, pass);

  return {
    file: {
      name: `ironcue-sets-${localDateOf(now)}.csv`,
      mediaType: 'text/csv',
      content: writeCsv(
        pass(workouts, workout => [workout]),
        indexExercises(store.customExercises())
      )
    },
    workouts: workouts.filter(isInCsv).length,
    trainingOnly: false
  };
}

export function prepareExport(
  format: ExportFormat,
  request: Request
): Promise<Export> {
  return format === 'json' ? exportJson(request) : exportCsv(request);
}
