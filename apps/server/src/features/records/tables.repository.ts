import type { Resource } from '@ironcue/domain/sync/resources';
import type { ServerResource } from '@ironcue/domain/sync/server-resources';
import { recordColumns } from '@server/db/record-table';
import { assignments } from '@server/db/schema/assignments';
import { bodyStats } from '@server/db/schema/body-stats';
import { comments } from '@server/db/schema/comments';
import { exercises } from '@server/db/schema/exercises';
import { heartRateChunks } from '@server/db/schema/heart-rate-chunks';
import { notifications } from '@server/db/schema/notifications';
import { programmes } from '@server/db/schema/programmes';
import { sessions } from '@server/db/schema/sessions';
import { sets } from '@server/db/schema/sets';
import { templates } from '@server/db/schema/templates';
import { getTableColumns, is, sql, type Column, type SQL } from 'drizzle-orm';
import { PgTimestamp } from 'drizzle-orm/pg-core';

export type AnyResource = Resource | ServerResource;

export const TABLES = {
  exercises,
  templates,
  programmes,
  sessions,
  sets,
  'body-stats': bodyStats,
  'heart-rate-chunks': heartRateChunks,
  assignments,
  comments,
  notifications
} satisfies Record<AnyResource, unknown>;

export type RecordTable = (typeof TABLES)[AnyResource];

/** A column as the domain has it: instants are ISO 8601 text in UTC. */
export function valueOf(column: Column): SQL<string> {
  return is(column, PgTimestamp)
    ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${column}`;
}

/** A select list of a row's data, under the domain's names. */
export function dataColumns(table: RecordTable): SQL {
  const fields = Object.entries(getTableColumns(table))
    .filter(([key]) => !(key in recordColumns))
    .map(([key, column]) => sql`${valueOf(column)} as ${sql.identifier(key)}`);

  return sql.join(fields, sql`, `);
}

/** A row's data as one JSON value, so that different tables fit one query. */
export function dataOf<Data>(table: RecordTable): SQL<Data> {
  return sql`(select to_json(data) from (select ${dataColumns(table)}) data)`;
}
