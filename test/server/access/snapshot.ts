const NOT_DATA = ['rate_limits', 'socket_io_attachments'];

/** Every table as it is now, to compare with and to go back to. */
export async function takeSnapshot({ db, totalsCache }) {
  const pool = db.$client;
  const { rows: tables } = await pool.query(
    `select table_name as name, string_agg(quote_ident(column_name), ',') as columns
       from information_schema.columns
      where table_schema = 'public' and is_generated = 'NEVER' and table_name <> all($1)
      group by table_name`,
    [NOT_DATA]
  );

  // In one statement, foreign keys are checked only at its end.
  function together(statementFor) {
    return `with ${tables.map((table, at) => `t${at} as (${statementFor(table)})`)} select`;
  }

  const reset = [
    'delete from rate_limits',
    together(({ name }) => `delete from ${name}`),
    together(
      ({ name, columns }) =>
        `insert into ${name} (${columns}) overriding system value select ${columns} from saved.${name}`
    )
  ].join(';');
  const [now, saved] = ['public', 'saved'].map(schema =>
    tables
      .map(
        ({ name }) =>
          `select to_jsonb(t) || '{"table":"${name}"}' as row from ${schema}.${name} t`
      )
      .join(' union all ')
  );
  const changes = {
    name: 'changed_rows',
    text: `with now as (${now}), saved as (${saved})
           (table now except table saved) union (table saved except table now)`
  };

  await pool.query(
    `create schema saved; ${tables.map(({ name }) => `create table saved.${name} as table ${name};`).join('')}`
  );

  return {
    /** Those added, removed or edited; an edited one in both states. */
    changedRows: async () =>
      (await pool.query(changes)).rows.map(({ row }) => row),
    async reset() {
      await pool.query(reset);
      totalsCache.clear();
    }
  };
}
