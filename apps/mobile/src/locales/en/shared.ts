import { shownMeasure } from '@ironcue/domain/history/body-measures';
import { LIMITS } from '@ironcue/domain/limits';
import { PROBLEMS } from '@ironcue/domain/problems';
import { fromKg } from '@ironcue/domain/units';

function poundSpan({ min = 0, max }: { min?: number; max: number }): string {
  return `${Math.ceil(fromKg(min, 'lb'))} to ${Math.floor(fromKg(max, 'lb'))} lb`;
}

function inchSpan({ min, max }: { min: number; max: number }): string {
  return `${Math.ceil(shownMeasure(min, 'waistCm', 'lb'))} to ${Math.floor(shownMeasure(max, 'waistCm', 'lb'))} in`;
}

export const shared = {
  common: {
    appName: 'Ironcue',
    unnamedWorkout: 'Workout',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    done: 'Done',
    edit: 'Edit',
    more: 'More actions',
    save: 'Save',
    undo: 'Undo',
    retry: 'Try again',
    loading: 'Loading',
    chosen: '{{label}}: {{value}}',
    decrease: 'Decrease {{label}}',
    increase: 'Increase {{label}}',
    unreachable: 'Can’t reach the server. Check your connection and try again.',
    notDownloaded:
      'This part of Ironcue hasn’t been downloaded yet. Check your connection and try again. What you logged is saved.',
    notSaved:
      'That wasn’t saved. Free some space on this device and try again.',
    unexpected: 'Something went wrong. Try again.',
    screenFailed:
      'This screen couldn’t be shown. What you logged is still saved.',
    leave: {
      title: 'Discard your changes?',
      message: 'They haven’t been saved.',
      confirm: 'Discard',
      cancel: 'Keep editing'
    }
  },
  tabs: {
    Today: 'Today',
    Library: 'Library',
    History: 'History',
    Progress: 'Progress',
    Social: 'Social',
    Clients: 'Clients'
  },
  units: {
    kg: 'kg',
    lb: 'lb',
    m: 'm',
    km: 'km',
    yd: 'yd',
    mi: 'mi',
    cm: 'cm',
    in: 'in'
  },
  counts: {
    reps_one: '{{count, number}} rep',
    reps_other: '{{count, number}} reps',
    sets_one: '{{count, number}} set',
    sets_other: '{{count, number}} sets',
    exercises_one: '{{count, number}} exercise',
    exercises_other: '{{count, number}} exercises',
    workouts_one: '{{count, number}} workout',
    workouts_other: '{{count, number}} workouts'
  },
  format: {
    measure: '{{value}} {{unit}}',
    weightReps: '{{load}} × {{reps}}',
    bodyweight: '+{{load}} × {{reps}}',
    assisted: '−{{load}} × {{reps}}',
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursMinutes: '{{hours}} h {{minutes}} min',
    today: 'today',
    yesterday: 'yesterday'
  },
  problems: {
    ...PROBLEMS,
    weight_range_lb: `Weight must be ${poundSpan({ max: LIMITS.weightKg })}.`,
    waist_range_lb: `Waist must be ${inchSpan(LIMITS.waistCm)}.`,
    body_weight_range_lb: `Body weight must be ${poundSpan(LIMITS.bodyWeightKg)}.`
  }
} as const;
