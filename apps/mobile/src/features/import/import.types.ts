import type { Arrival, Counts, Survey, Undone } from '@/db/bulk/bulk.types';
import type { LocalStore } from '@/db/store.types';
import type { PastImport } from '@/features/import/past-imports';
import type { Backup } from '@ironcue/domain/export/open-backup';
import type { RowNotice } from '@ironcue/domain/import/notices';
import type {
  Answers,
  ExerciseMatch,
  Pace,
  Question,
  SourceName,
  Totals
} from '@ironcue/domain/import/reading.types';
import type { Clock } from '@ironcue/domain/clock';

export interface Destination {
  store: LocalStore;
  userId: string;
  clock: Clock;
}

export type Notice = RowNotice | Backup['skipped'][number];

/** What a CSV log and a JSON export have in common once read. */
export interface Contents {
  source: SourceName;
  totals: Pick<Totals, 'workouts' | 'sets' | 'firstDate' | 'lastDate'>;
  skipped: Notice[];
  changed: Notice[];
  matches: ExerciseMatch[];
  arrivals(matches: ExerciseMatch[], pace?: Pace): Promise<Arrival[]>;
}

export interface Reader {
  questions: Question[];
  read(answers: Answers, pace?: Pace): Promise<Contents>;
}

export interface OpenedFile extends Reader {
  name: string;
  size: number;
}

export interface Preview extends Contents, Survey {
  file: OpenedFile;
  answers: Answers;
}

export type Work = 'reading' | 'importing' | 'undoing';

export type Step =
  | { name: 'choosing'; failure?: { title: string; cause: string } }
  | { name: 'working'; work: Work; fileName: string; share: number }
  | { name: 'asking'; file: OpenedFile; answers: Answers }
  | { name: 'previewing'; preview: Preview }
  | { name: 'imported'; past: PastImport; added: Counts }
  | ({ name: 'undone' } & Undone);

export type StepOf<Name extends Step['name']> = Extract<Step, { name: Name }>;
