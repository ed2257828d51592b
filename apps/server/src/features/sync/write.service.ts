import { Refusal } from '@ironcue/domain/problems';
import { resolveWrite } from '@ironcue/domain/sync/conflicts';
import {
  RESOURCE_SCHEMAS,
  type DataOf,
  type Resource,
  type Version
} from '@ironcue/domain/sync/resources';
import type { Executor } from '@server/db/prepared';
import { exerciseHooks } from '@server/features/exercises/exercise-hooks.service';
import { createBatchParser } from '@server/features/sync/batch-parser.utils';
import { loadVersions } from '@server/features/sync/load.repository';
import { saveVersions } from '@server/features/sync/save.repository';
import type {
  Versions,
  Write,
  WriteHooks
} from '@server/features/sync/sync.types';
import { sessionHooks } from '@server/features/workouts/session-hooks.service';
import { setHooks } from '@server/features/workouts/set-hooks.service';
import { z, ZodError } from 'zod';

const HOOKS: { [Name in Resource]?: WriteHooks<DataOf<Name>> } = {
  exercises: exerciseHooks,
  sessions: sessionHooks,
  sets: setHooks,
  'heart-rate-chunks': { parentOf: ({ sessionId }) => sessionId }
};

const SCHEMAS = new Map(
  Object.entries(RESOURCE_SCHEMAS).map(([name, schema]) => [
    name,
    z.compile(schema)
  ])
);

interface Rejection {
  status: 'rejected';
  error: Refusal | ZodError;
}

export type Outcome =
  Rejection | { status: 'applied' | 'superseded'; winner: Version<object> };

interface Written {
  /** In the order of the writes. */
  outcomes: Outcome[];
  changed: boolean;
  /** A workout now waits for review. */
  marked: boolean;
}

/** Another writer got in between reading and saving. Nothing was saved. */
export class Overtaken extends Error {}

export function orRejection<Result>(attempt: () => Result): Result | Rejection {
  try {
    return attempt();
  } catch (error) {
    if (error instanceof Refusal || error instanceof ZodError) {
      return { status: 'rejected', error };
    }

    throw error;
  }
}

/** Throws `Overtaken` only where the caller has not locked the user's counter. */
export async function writeResource<Name extends Resource>(
  db: Executor,
  userId: string,
  resource: Name,
  requested: Write<object>[],
  now: Date
): Promise<Written> {
  type Data = DataOf<Name>;

  const hooks: WriteHooks<Data> = HOOKS[resource] ?? {};
  const loaded = await loadVersions(
    db,
    userId,
    resource,
    requested.map(({ id }) => id)
  );

  if (!loaded) {
    throw new Overtaken();
  }

  const batch = { db, userId, stored: loaded.stored };
  const completed = (await hooks.complete?.(batch, requested)) ?? requested;
  const parse = createBatchParser<object>(SCHEMAS.get(resource)!);
  const writes = completed.map(({ id, updatedAt, data }) =>
    orRejection((): Write<Data> => ({
      id,
      updatedAt,
      data: data && (parse(data) as Data)
    }))
  );
  const guard = await hooks.guard?.(
    batch,
    writes.flatMap(write => ('error' in write ? [] : write))
  );
  const changed: Versions<Data> = new Map();

  function apply(write: Write<Data>) {
    const before = changed.get(write.id) ?? batch.stored.get(write.id);
    const winner = resolveWrite(resource, before, write);

    guard?.(write, before, winner);

    if (winner !== before) {
      const parentId = before?.data
        ? hooks.parentOf?.(before.data)
        : before?.parentId;

      changed.set(write.id, {
        updatedAt: winner.updatedAt,
        data: winner.data,
        parentId
      });
    }

    return {
      id: write.id,
      winner,
      won: winner !== before && winner.updatedAt === write.updatedAt
    };
  }

  const verdicts = writes.map(write =>
    'error' in write ? write : orRejection(() => apply(write))
  );

  let marked = false;

  if (changed.size > 0) {
    await hooks.settle?.(batch, changed);

    const saved = await saveVersions(db, userId, resource, changed, {
      seen: loaded.revision,
      stored: loaded.stored,
      now,
      touched: hooks.touched?.(batch, changed)
    });

    if (!saved) {
      throw new Overtaken();
    }

    marked = saved.marked;
  }

  return {
    changed: changed.size > 0,
    marked,
    outcomes: verdicts.map(verdict =>
      'error' in verdict
        ? verdict
        : {
            status: verdict.won ? 'applied' : 'superseded',
            winner: changed.get(verdict.id) ?? verdict.winner
          }
    )
  };
}
