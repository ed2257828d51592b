import { CSV_COLUMNS, unguardText } from '@ironcue/domain/export/csv-format';
import { byName, cleanText } from '@ironcue/domain/import/cells/text';
import type { SourceName } from '@ironcue/domain/import/reading.types';
import type { Field } from '@ironcue/domain/import/table/column-names';

export interface Source {
  name: SourceName;
  /** Any one of these columns tells its files from those of the sources after it. */
  signs: Field[];
  /** Where its column names differ from the common ones. */
  columns: Map<string, Field | 'ignored'>;
  readName: (cell: string) => string;
  readNote: (cell: string) => string;
  newestFirst?: true;
  /** A note is about its row's set, not the whole exercise. */
  setNotes?: true;
  /** A row with no values is a set that was ticked. */
  emptySets?: true;
  statesIds?: true;
}

function withLineBreaks(cell: string): string {
  return cleanText(cell.replaceAll('\\n', '\n'));
}

function asExported(cell: string): string {
  return unguardText(cell).replaceAll('\0', '').trim();
}

const IRONCUE: Source = {
  name: 'Ironcue',
  signs: ['start', 'setId', 'tracking', 'rest'],
  columns: byName({
    title: CSV_COLUMNS.workout,
    position: CSV_COLUMNS.set,
    kind: CSV_COLUMNS.kind,
    ignored: CSV_COLUMNS.weightLb,
    superset: CSV_COLUMNS.superset,
    rest: CSV_COLUMNS.restSeconds,
    note: CSV_COLUMNS.exerciseNote,
    workoutNote: CSV_COLUMNS.workoutNote,
    start: CSV_COLUMNS.startedAt,
    end: CSV_COLUMNS.endedAt,
    category: CSV_COLUMNS.muscle,
    equipment: CSV_COLUMNS.equipment,
    tracking: CSV_COLUMNS.tracking,
    workoutId: CSV_COLUMNS.workoutId,
    blockId: CSV_COLUMNS.blockId,
    exerciseId: CSV_COLUMNS.exerciseId,
    setId: CSV_COLUMNS.setId
  }),
  readName: asExported,
  readNote: asExported,
  emptySets: true,
  statesIds: true
};

const HEVY: Source = {
  name: 'Hevy',
  signs: ['end', 'superset', 'kind'],
  columns: byName({
    date: `start_time, Startzeit, Heure de début, Hora de inicio, Ora di inizio,
      Starttijd`,
    seconds: `duration_seconds, Dauer Sekunden, Durée secondes,
      Duración segundos, Durata secondi, Duração segundos, Duur seconden`
  }),
  readName: cleanText,
  readNote: withLineBreaks,
  newestFirst: true
};

const FITNOTES: Source = {
  name: 'FitNotes',
  signs: ['category'],
  // On iOS it says which measures a row has, which its values show too.
  columns: byName({ ignored: 'Kind' }),
  readName: cleanText,
  readNote: cleanText,
  setNotes: true
};

export const STRONG: Source = {
  name: 'Strong',
  signs: ['position', 'title'],
  columns: new Map(),
  readName: cleanText,
  readNote: withLineBreaks
};

/** Strong keeps this order in every language. */
export const STRONG_ORDER: Field[] = [
  'date',
  'title',
  'duration',
  'exercise',
  'position',
  'weight',
  'reps',
  'distance',
  'seconds',
  'note',
  'workoutNote',
  'rpe'
];

export const SOURCES = [IRONCUE, HEVY, FITNOTES, STRONG];
