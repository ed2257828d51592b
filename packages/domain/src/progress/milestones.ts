import type { Tally } from '@ironcue/domain/progress/tally';

export interface Milestone {
  measure: keyof Tally;
  /** A count, or kilograms. */
  goal: number;
  /** The same landmark in pound plates. Reaching either goal is enough. */
  goalLb?: number;
}

/** The codes are part of the API: add to them, and rename none. */
export const MILESTONES = {
  workouts_1: { measure: 'workouts', goal: 1 },
  workouts_10: { measure: 'workouts', goal: 10 },
  workouts_50: { measure: 'workouts', goal: 50 },
  workouts_100: { measure: 'workouts', goal: 100 },
  workouts_250: { measure: 'workouts', goal: 250 },
  workouts_500: { measure: 'workouts', goal: 500 },
  days_in_week_4: { measure: 'daysInWeek', goal: 4 },
  streak_4: { measure: 'streak', goal: 4 },
  streak_12: { measure: 'streak', goal: 12 },
  streak_26: { measure: 'streak', goal: 26 },
  streak_52: { measure: 'streak', goal: 52 },
  volume_10t: { measure: 'volume', goal: 10_000 },
  volume_100t: { measure: 'volume', goal: 100_000 },
  volume_1000t: { measure: 'volume', goal: 1_000_000 },
  workout_volume_10t: { measure: 'workoutVolume', goal: 10_000 },
  reps_10000: { measure: 'reps', goal: 10_000 },
  bests_1: { measure: 'bests', goal: 1 },
  bests_25: { measure: 'bests', goal: 25 },
  bests_100: { measure: 'bests', goal: 100 },
  exercises_10: { measure: 'exercises', goal: 10 },
  exercises_25: { measure: 'exercises', goal: 25 },
  exercises_50: { measure: 'exercises', goal: 50 },
  bench_1_plate: { measure: 'bench', goal: 60, goalLb: 135 },
  bench_2_plates: { measure: 'bench', goal: 100, goalLb: 225 },
  squat_2_plates: { measure: 'squat', goal: 100, goalLb: 225 },
  squat_3_plates: { measure: 'squat', goal: 140, goalLb: 315 },
  deadlift_3_plates: { measure: 'deadlift', goal: 140, goalLb: 315 },
  deadlift_4_plates: { measure: 'deadlift', goal: 180, goalLb: 405 },
  press_1_plate: { measure: 'press', goal: 60, goalLb: 135 },
  total_1000_lb: { measure: 'total', goal: 455, goalLb: 1000 }
} satisfies Record<string, Milestone>;

export type AchievementCode = keyof typeof MILESTONES;

export const ACHIEVEMENT_CODES = Object.keys(MILESTONES) as AchievementCode[];
