import type { IndexValues } from '@/db/history/index-values';
import { withLines, type Line } from '@/db/history/lines';
import { groupBy } from '@ironcue/domain/collections';
import { byStart } from '@ironcue/domain/training/performance';
import { replaceEqualDeep } from '@tanstack/query-core';

// A list has one row for each session, oldest first, and starts on one shelf.
// A shelf that outgrows its room hands its rows to a shelf for each shorter
// period, `<its name>/<period>`, and keeps a digest of each. So a change
// rewrites a few small values, however long or dense the history is.

export interface Row {
  sessionId: string;
  startedAt: string;
}

export interface List<Item extends Row = Row> {
  name: string;
  /** The most rows on a shelf that can still be split. The first has depth 0. */
  roomAt(depth: number): number;
  /** The periods that a start falls in, longest first. Their names sort by time. */
  periodsOf(startedAt: string): string[];
  /** The few rows that can stand in for all of these in a digest. */
  notable(rows: Item[]): Item[];
}

export interface Digest<Item extends Row = Row> {
  count: number;
  notable: Item[];
}

/** A place in a list, with the row that belongs there if there is one. */
export interface Place {
  startedAt: string;
  row?: Row;
}

/** Holds one or the other. */
interface Shelf<Item extends Row = Row> {
  rows?: Item[];
  parts?: Line<Digest<Item>>[];
}

function digestOf(list: List, { rows = [], parts = [] }: Shelf): Digest {
  const digests = parts.map(line => line[1]);

  return {
    count: digests.reduce((sum, { count }) => sum + count, rows.length),
    notable: list.notable(rows.concat(...digests.map(each => each.notable)))
  };
}

/** Gives `rows` itself if nothing differs. */
function refill(rows: Row[], stale: Set<string>, places: Place[]): Row[] {
  const held = new Map<string, Row>();
  const after: Row[] = [];

  for (const row of rows) {
    if (stale.has(row.sessionId)) {
      held.set(row.sessionId, row);
    } else {
      after.push(row);
    }
  }

  for (const { row } of places) {
    if (row) {
      after.push(replaceEqualDeep(held.get(row.sessionId), row));
    }
  }

  after.sort(byStart);

  return after.length === rows.length &&
    after.every((row, at) => row === rows[at])
    ? rows
    : after;
}

/**
 * Replaces the rows of the `stale` sessions at these places. Safe to repeat
 * over any saved part of an earlier run, which makes it the repair too.
 */
export function reshelve(
  index: IndexValues,
  list: List,
  stale: Set<string>,
  allPlaces: Place[]
): Promise<Digest> {
  async function updateParts(
    name: string,
    depth: number,
    parts: Line<Digest>[],
    places: Place[]
  ): Promise<Shelf> {
    const byPeriod = groupBy(
      places,
      ({ startedAt }) => list.periodsOf(startedAt)[depth]!
    );
    const changes = await Promise.all(
      [...byPeriod].map(
        async ([period, within]): Promise<Line<Digest | null>> => {
          const isNew = !parts.some(line => line[0] === period);
          const part = `${name}/${period}`;
          const digest = await update(part, depth + 1, within, isNew);

          return [period, digest.count > 0 ? digest : null];
        }
      )
    );

    return { parts: withLines(parts, changes) };
  }

  async function fit(name: string, depth: number, rows: Row[]): Promise<Shelf> {
    const extra = rows[list.roomAt(depth)];

    if (!extra || depth === list.periodsOf(extra.startedAt).length) {
      return { rows };
    }

    const places = rows.map(row => ({ startedAt: row.startedAt, row }));

    return updateParts(name, depth, [], places);
  }

  // A new shelf is saved before the one that names it. A kill between the two
  // leaves its key behind, so whatever that holds is not read.
  async function update(
    name: string,
    depth: number,
    places: Place[],
    isNew: boolean
  ): Promise<Digest> {
    const held = (!isNew && (await index.read<Shelf>(name))) || {};
    const shelf = held.parts
      ? await updateParts(name, depth, held.parts, places)
      : await fit(name, depth, refill(held.rows ?? [], stale, places));
    const digest = digestOf(list, shelf);

    if (shelf.rows !== held.rows || shelf.parts !== held.parts) {
      index.write(
        name,
        digest.count > 0 ? shelf : undefined,
        isNew ? depth : 0
      );
    }

    return digest;
  }

  return update(list.name, 0, allPlaces, false);
}

export async function readRows<Item extends Row>(
  index: IndexValues,
  name: string
): Promise<Item[]> {
  const { rows = [], parts } = (await index.read<Shelf<Item>>(name)) ?? {};

  return parts
    ? rows.concat(
        ...(await Promise.all(
          parts.map(([period]) => readRows<Item>(index, `${name}/${period}`))
        ))
      )
    : rows;
}

/** The rows before this one, of earlier shelves only the notable. */
export async function readNotableBefore<Item extends Row>(
  index: IndexValues,
  list: List<Item>,
  row: Row
): Promise<Item[]> {
  async function read(name: string, periods: string[]): Promise<Item[]> {
    const { rows = [], parts = [] } =
      (await index.read<Shelf<Item>>(name)) ?? {};
    const [own = '', ...shorter] = periods;

    return [
      ...rows.filter(other => byStart(other, row) < 0),
      ...parts.flatMap(([period, { notable }]) =>
        period < own ? notable : []
      ),
      ...(parts.some(([period]) => period === own)
        ? await read(`${name}/${own}`, shorter)
        : [])
    ];
  }

  return read(list.name, list.periodsOf(row.startedAt));
}
