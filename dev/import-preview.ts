import { proposeMatches } from '@ironcue/domain/import/matching';
import {
  ROW_REASONS,
  sentenceOf,
  type RowNotice
} from '@ironcue/domain/import/notices';
import { checkLogSize, openLog } from '@ironcue/domain/import/open-log';
import { readLog } from '@ironcue/domain/import/read-log';
import type { Question } from '@ironcue/domain/import/reading.types';
import { UNITS } from '@ironcue/domain/units';
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

const USAGE =
  'Usage: npm run -s import:preview -- FILE [--unit kg|lb] [--distance km|mi|m|yd] [--dates dayFirst|monthFirst]';

const flagsSchema = z.object({
  unit: z.enum(UNITS).optional(),
  distance: z.enum(['km', 'mi', 'm', 'yd']).optional(),
  dates: z.enum(['dayFirst', 'monthFirst']).optional()
});

function ask({ about, example }: Question): string {
  return {
    weightUnit: `This file states no weight unit (${example}). Add --unit kg or --unit lb.`,
    distanceUnit: `This file states no distance unit (${example}). Add --distance km, mi, m or yd.`,
    dateOrder: `Is the day or the month first in ${example}? Add --dates dayFirst or --dates monthFirst.`
  }[about];
}

function explained({ line, reason, value }: RowNotice): object {
  return { line, reason: sentenceOf(ROW_REASONS[reason], { value }) };
}

async function preview(): Promise<object> {
  const text = { type: 'string' } as const;
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { unit: text, distance: text, dates: text }
  });
  const flags = flagsSchema.safeParse(values).data;

  if (!flags || positionals.length !== 1) {
    throw new Error(USAGE);
  }

  // npm runs scripts from the root, wherever it was called.
  const path = resolve(process.env.INIT_CWD ?? '.', positionals[0]!);

  checkLogSize((await stat(path)).size);

  const log = await openLog(await readFile(path));
  const reading = await readLog(
    log,
    {
      weightUnit: flags.unit,
      distanceUnit: flags.distance,
      dateOrder: flags.dates
    },
    new Date()
  );
  // No figure below is a distance, so that question can stay open.
  const blocking = reading.unanswered.filter(
    ({ about }) => about !== 'distanceUnit'
  );

  if (blocking.length > 0) {
    throw new Error(blocking.map(ask).join('\n'));
  }

  const matches = await proposeMatches(reading, []);

  return {
    source: reading.source,
    unit: log.questions.some(({ about }) => about === 'weightUnit')
      ? flags.unit
      : null,
    ...reading.totals,
    matchedSets: matches.reduce(
      (sum, { logged, match }) => sum + (match ? logged.sets : 0),
      0
    ),
    skippedRows: reading.skipped.map(explained),
    changedRows: reading.changed.map(explained),
    unanswered: reading.unanswered.map(({ about }) => about)
  };
}

preview().then(
  result => console.log(JSON.stringify(result, null, 2)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  }
);
