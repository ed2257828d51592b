import { IMPOSTOR_ANSWERS } from '@test/simulation/impostor';
import {
  array,
  constant,
  constantFrom,
  nat,
  noShrink,
  oneof,
  record
} from 'fast-check';

const DAY_MS = 86_400_000;

/** The server lets the small errors through, and refuses a stamp that is days ahead. */
export const CLOCKS = {
  'days ahead': 3 * DAY_MS,
  'days behind': -3 * DAY_MS,
  'seconds ahead': 25_000,
  'seconds behind': -25_000,
  right: 0
};

/** Plain data that makes sense in any order, so that any part of a schedule is one too. */
export interface Step {
  do: string;
  device: number;
  afterMs: number;
  [detail: string]: string | number;
}

const server = nat(1);
const pick = nat(5);
const writes = nat(11);
const edit = { pick, value: nat(27) };
const lost = constantFrom(
  'reply lost',
  'request lost',
  'request repeated, second reply heard'
);

/** A step, how often it comes, and its details. */
const MIX = [
  ['sync', 24, { server }],
  ['exchange', 8, { server }],
  ['fail', 8, { server, fate: lost }],
  ['fail', 5, { server, fate: constantFrom(...IMPOSTOR_ANSWERS) }],
  ['slowReply', 5, { server }],
  ['shortPage', 4, { server, pick }],
  ['latePush', 4, { server, pick }],
  ['offline', 2],
  ['online', 5],
  ['wait', 1],

  ['start', 2, edit],
  ['logPast', 1, edit],
  ['addSet', 7, edit],
  ['editSet', 7, edit],
  ['removeSet', 3, edit],
  ['finish', 5, edit],
  ['discard', 2, edit],
  ['rename', 3, edit],
  ['share', 2, edit],
  ['removeWorkout', 3, { pick }],
  ['undoRemove', 3],
  ['recordHeartRate', 3, edit],
  ['put', 7, edit],
  ['remove', 3, edit],
  ['putRefused', 1],
  ['import', 2, edit],
  ['undoImport', 3],
  ['atOnce', 1, { ...edit, edit: constant('start') }],
  ['atOnce', 1, { ...edit, edit: constantFrom('editSet', 'finish', 'rename') }],

  ['setClock', 4, { clock: constantFrom(...Object.keys(CLOCKS)) }],
  ['kill', 1],
  ['killAfter', 5, { writes }],
  ['fillDisk', 2, { writes, pick }],
  ['revoke', 1],
  ['switchAccount', 1],

  ['assign', 2, { server }],
  ['reschedule', 2, { server, pick }],
  ['comment', 2, { server, pick }],
  ['readBests', 2, { server }],
  ['deleteHeartRate', 1, { server, pick }]
] as const;

/** Faults that need several rare steps to meet show only when those come often. */
const THEMES = [
  [],
  ['setClock', 'editSet', 'rename', 'fail', 'latePush', 'exchange'],
  ['start', 'finish', 'discard', 'share', 'removeWorkout', 'undoRemove'],
  ['import', 'undoImport', 'removeWorkout', 'removeSet'],
  ['killAfter', 'fillDisk', 'finish', 'put', 'readBests'],
  ['assign', 'reschedule', 'comment', 'atOnce', 'killAfter', 'shortPage']
];

const THEME_FACTOR = 4;

function stepsWith(theme: string[]) {
  return oneof(
    ...MIX.map(([name, weight, details]) => ({
      weight: theme.includes(name) ? weight * THEME_FACTOR : weight,
      arbitrary: record(
        {
          do: constant(name),
          device: nat(2),
          // Steps in the same millisecond make stamps tie.
          afterMs: constantFrom(1000, 0, 7000),
          ...details
        },
        { noNullPrototype: true }
      )
    }))
  );
}

/** They shrink by losing steps. A smaller `pick` would explain nothing. */
export const schedules = oneof(
  ...THEMES.map(theme =>
    array(noShrink(stepsWith(theme)), { maxLength: 80, size: 'max' })
  )
);
