import { monthsNamedIn } from '@ironcue/domain/import/cells/month-names';
import { orderOf } from '@ironcue/domain/import/cells/written-dates';
import { Drafts } from '@ironcue/domain/import/drafts';
import type { Log } from '@ironcue/domain/import/log.types';
import { FileRefusal } from '@ironcue/domain/import/notices';
import type { Pace } from '@ironcue/domain/import/reading.types';
import { readTable } from '@ironcue/domain/import/table/read-table';
import { LIMITS } from '@ironcue/domain/limits';

export type { Log };

export function checkLogSize(bytes: number): void {
  if (bytes > LIMITS.csvImportBytes) {
    throw new FileRefusal('too_large');
  }
}

/** Finds which app wrote a file, its workouts, and what must be asked about it. */
export async function openLog(bytes: Uint8Array, pace?: Pace): Promise<Log> {
  checkLogSize(bytes.length);

  const { layout, workouts, skipped, changed, decimalMarks, examples } =
    await readTable(bytes, found => new Drafts(found), pace);

  if (workouts.size === 0 && skipped.length === 0) {
    throw new FileRefusal('no_sets');
  }

  const drafts = [...workouts.values()];
  const dates = drafts.map(({ date }) => date);
  const { order, unclear } = orderOf(dates);
  const marks = [...decimalMarks].filter(Boolean);

  if (unclear) {
    examples.set('dateOrder', unclear);
  }

  return {
    source: layout.source.name,
    questions: [...examples].map(([about, example]) => ({ about, example })),
    format: layout.source,
    decimalMark: marks.length === 1 ? marks[0] : undefined,
    dates: { order, months: monthsNamedIn(dates) },
    drafts: layout.source.newestFirst ? drafts.reverse() : drafts,
    skipped,
    changed
  };
}
