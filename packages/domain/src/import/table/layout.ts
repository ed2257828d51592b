import { wordsOf } from '@ironcue/domain/catalogue/words';
import { byName, keyOf } from '@ironcue/domain/import/cells/text';
import {
  DISTANCE_UNITS,
  WEIGHT_UNITS
} from '@ironcue/domain/import/cells/unit-names';
import { FileRefusal } from '@ironcue/domain/import/notices';
import {
  COLUMN_NAMES,
  type Field
} from '@ironcue/domain/import/table/column-names';
import {
  SOURCES,
  STRONG,
  STRONG_ORDER,
  type Source
} from '@ironcue/domain/import/table/sources';

interface Column {
  field: Field;
  index: number;
  /** The unit in its name, as written, or ''. */
  unit: string;
}

export interface Layout {
  source: Source;
  header: string[];
  columns: Partial<Record<Field, Column>>;
  /** A row may leave off cells past this many. */
  leastCells: number;
  /** Where the columns are that mean nothing to us. */
  unknown: number[];
}

const COMMON = byName<Field>(COLUMN_NAMES);
const REQUIRED = ['date', 'exercise', 'weight', 'reps'] as const;
// A row of such a table is several sets, which no source writes.
const COUNTS_SETS = /^(sets|s[eé]ries|sätze)$/i;
const STRONG_ROW = /^\d[^|]{7,}\|[^|]*\|[^|]*\|[^|]+\|[^|]{1,2}(\|[\d.,]*){4}$/;

function columnOf(name: string, index: number, source: Source): Column[] {
  const words = wordsOf(name);
  const last = words.at(-1) ?? '';
  const named = (key: string): Field | 'ignored' | undefined =>
    source.columns.get(key) ?? COMMON.get(key);
  const measured =
    (WEIGHT_UNITS.has(last) && 'weight') ||
    (DISTANCE_UNITS.has(last) && 'distance') ||
    (/^s(e[cgk]s?|econds)?$/.test(last) && 'seconds');
  const field =
    named(words.join('')) ??
    (measured && named(words.slice(0, -1).join('') || measured));

  return field && field !== 'ignored'
    ? [{ field, index, unit: measured ? last : '' }]
    : [];
}

/** Names the columns of a Strong file in a language that we know only in part. */
function inStrongOrder(header: string[], known: Column[]): Column[] | null {
  const fits = known.every(({ field, index }) => STRONG_ORDER[index] === field);

  return fits
    ? STRONG_ORDER.slice(0, header.length).map((field, index) => ({
        field,
        index,
        unit: known.find(column => column.index === index)?.unit ?? ''
      }))
    : null;
}

function checked(source: Source, header: string[], found: Column[]): Layout {
  const columns: Layout['columns'] = {};

  for (const column of found) {
    // FitNotes for iOS has a weight column for each unit.
    const isOther =
      column.field === 'weight' &&
      columns.weight?.unit &&
      column.unit &&
      WEIGHT_UNITS.get(columns.weight.unit) !== WEIGHT_UNITS.get(column.unit);
    const field = isOther ? 'otherWeight' : column.field;

    if (columns[field]) {
      throw new FileRefusal('repeated_column', {
        column: header[column.index]!
      });
    }

    columns[field] = column;
  }

  const missing = REQUIRED.find(field => !columns[field]);

  if (missing) {
    throw new FileRefusal('missing_column', {
      source: source.name,
      column: COLUMN_NAMES[missing].split(',')[0]!
    });
  }

  const needed = REQUIRED.map(field => columns[field]!.index + 1);
  const unknown = [...header.keys()].filter(
    at =>
      found.every(({ index }) => index !== at) &&
      !source.columns.has(keyOf(header[at]!))
  );

  return { source, header, columns, leastCells: Math.max(...needed), unknown };
}

/** Null if `header` is no source's header. `below` is the row after it. */
export function layoutOf(header: string[], below: string[]): Layout | null {
  for (const source of SOURCES) {
    const known = header.flatMap((name, at) => columnOf(name, at, source));
    const translated =
      source === STRONG &&
      header.length >= 9 &&
      header.slice(0, 9).every(name => /^\D+$/.test(name)) &&
      STRONG_ROW.test(below.slice(0, 9).join('|'));
    const found = (translated && inStrongOrder(header, known)) || known;
    const has = (wanted: Field): boolean =>
      found.some(({ field }) => field === wanted);

    if (
      REQUIRED.filter(has).length >= REQUIRED.length - 1 &&
      source.signs.some(has) &&
      (has('position') || !header.some(name => COUNTS_SETS.test(name)))
    ) {
      return checked(source, header, found);
    }
  }

  return null;
}
