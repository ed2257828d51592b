import { prepared, type Executor } from '@server/db/prepared';
import { gathering } from '@server/lib/gathering';
import { sql, type SQL } from 'drizzle-orm';
import { setImmediate } from 'node:timers/promises';

/**
 * A prepared read that answers, in one round trip, all who ask it in the same
 * turn of the event loop. `answer` reads each question's `fields` from `asked`.
 * Validate them first: one that PostgreSQL refuses would fail everyone's.
 */
export function createLookUp<Question, Answer>(
  name: string,
  fields: SQL,
  answer: SQL
): (db: Executor, question: Question) => Promise<Answer> {
  function gatheringOn(db: Executor) {
    const statement = prepared(db, name, () =>
      db
        .select({ answer: sql<Answer>`(${answer})` })
        .from(
          sql`rows from (json_to_recordset(${sql.placeholder('questions')}) as (${fields})) with ordinality asked`
        )
        .orderBy(sql`asked.ordinality`)
    );

    return gathering(
      () => setImmediate(),
      (questions: Question[]) =>
        statement.execute({ questions: JSON.stringify(questions) })
    );
  }

  const askers = new WeakMap<Executor, ReturnType<typeof gatheringOn>>();

  return async (db, question) => {
    if (!askers.has(db)) {
      askers.set(db, gatheringOn(db));
    }

    const { result, index } = await askers.get(db)!(question);

    return result[index]!.answer;
  };
}
