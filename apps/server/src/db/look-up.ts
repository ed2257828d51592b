import { prepared, type Executor } from '@server/db/prepared';
import { gathering } from '@server/lib/gathering';
import { sql, type SQL } from 'drizzle-orm';
import { setImmediate } from 'node:timers/promises';

/**
 * A prepared read that answers many questions, in their order. `answer` reads
 * each question's `fields` from `asked`. Validate them first: one that
 * PostgreSQL refuses would fail everyone's.
 */
export function createBatchRead<Question, Answer>(
  name: string,
  fields: SQL,
  answer: SQL
): (db: Executor, questions: Question[]) => Promise<Answer[]> {
  return async (db, questions) => {
    const rows = await prepared(db, name, () =>
      db
        .select({ answer: sql<Answer>`(${answer})` })
        .from(
          sql`rows from (json_to_recordset(${sql.placeholder('questions')}) as (${fields})) with ordinality asked`
        )
        .orderBy(sql`asked.ordinality`)
        // PostgreSQL keeps a plan only while it looks cheaper than the first five did,
        // so grown tables would have it plan each run. An unknown limit counts as a tenth.
        .limit(sql.placeholder('limit'))
    ).execute({ questions: JSON.stringify(questions), limit: null });

    return rows.map(row => row.answer);
  };
}

/** A batch read for all who ask in the same turn of the event loop. */
export function createLookUp<Question, Answer>(
  ...statement: Parameters<typeof createBatchRead>
): (db: Executor, question: Question) => Promise<Answer> {
  const read = createBatchRead<Question, Answer>(...statement);

  function gatheringOn(db: Executor) {
    return gathering(
      () => setImmediate(),
      (questions: Question[]) => read(db, questions)
    );
  }

  const askers = new WeakMap<Executor, ReturnType<typeof gatheringOn>>();

  return async (db, question) => {
    if (!askers.has(db)) {
      askers.set(db, gatheringOn(db));
    }

    const { result, index } = await askers.get(db)!(question);

    return result[index] as Answer;
  };
}
