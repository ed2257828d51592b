import { Refusal } from '@ironcue/domain/problems';
import type { Context } from '@server/context';
import type { Scope } from '@server/features/access/access.types';
import {
  findRow,
  findRows,
  LISTINGS,
  type Filters,
  type PlainResource
} from '@server/features/records/records.repository';
import {
  flatten,
  type FlatRecord
} from '@server/features/records/records.utils';
import {
  readCursor,
  writeCursor,
  type Page,
  type PageQuery
} from '@server/lib/cursor';

export type { Filters, PlainResource };

export async function getRecord(
  { db }: Context,
  scope: Scope,
  resource: PlainResource,
  id: string
): Promise<FlatRecord> {
  const row = await findRow(db, scope, resource, id);

  if (!row) {
    throw new Refusal('not_found');
  }

  return flatten(resource, scope.userId, id, row);
}

export async function listRecords(
  { db }: Context,
  scope: Scope,
  resource: PlainResource,
  { cursor, ...query }: Filters & PageQuery
): Promise<Page<FlatRecord>> {
  const after = readCursor(cursor, LISTINGS[resource].position);
  const { rows, next } = await findRows(db, scope, resource, {
    ...query,
    after
  });

  return {
    items: rows.map(row => flatten(resource, scope.userId, row.id, row)),
    nextCursor: next ? writeCursor(next) : null
  };
}
