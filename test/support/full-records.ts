import { toKg } from '@ironcue/domain/units';
import { aSet, aWorkout } from '@test/support/records';
import { at } from '@test/support/sync';

const AWKWARD = 'Ünï 🏋️ "quoted", {braced} \\ \'; drop table sets; --';

/** Data for each resource, with text that is hard to store. */
export const FULL = {
  exercises: {
    name: AWKWARD,
    primaryMuscle: 'lats',
    secondaryMuscles: ['biceps', 'upperBack'],
    equipment: 'machine',
    instructions: 'Pull.\nLower.',
    tracking: 'assisted',
    aliases: [AWKWARD, 'NULL', ''],
    archived: true
  },
  templates: {
    name: 'Legs',
    items: [
      {
        exerciseId: 'squat',
        order: 0,
        targetSets: 3,
        targetReps: 5,
        targetWeight: toKg(233, 'lb'),
        note: AWKWARD
      }
    ]
  },
  programmes: {
    name: 'Block',
    weeks: 4,
    deloadWeeks: [4],
    source: 'ai',
    days: [{ week: 4, day: 7, templateId: 'legs', loadPercent: 62.5 }]
  },
  sessions: aWorkout([{}], {
    note: AWKWARD,
    hrAvg: 120,
    hrMax: 171,
    privacyAt: at(0.123),
    templateId: 'unknown',
    assignmentId: 'unknown'
  }).session,
  sets: aSet({
    rpe: 8.5,
    seconds: 40,
    metres: 12.5,
    kind: 'drop',
    completedAt: at(3),
    editedAt: '1900-01-01T00:00:00.001Z'
  }),
  'heart-rate-chunks': {
    sessionId: 'session',
    startedAt: '2026-03-02T10:00:00.000Z',
    samples: '03c0ah0aj'
  },
  'body-stats': {
    date: '2026-03-29',
    weightKg: 81.3,
    bodyFatPct: 14.1,
    waistCm: 83.82
  }
};
