import { byDate, isCounted } from '@ironcue/domain/progress/counted';
import {
  ACHIEVEMENT_CODES,
  MILESTONES,
  type AchievementCode,
  type Milestone
} from '@ironcue/domain/progress/milestones';
import { EMPTY_TALLY, startTally } from '@ironcue/domain/progress/tally';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';
import { toKg } from '@ironcue/domain/units';

// A long sum of converted weights can fall short of a goal by this much.
const SLACK = 1e-4;

export interface Achievement extends Milestone {
  code: AchievementCode;
  /** How far the whole history has come, in the goal's terms. */
  value: number;
  unlockedBy: Pick<
    WorkoutSummary,
    'sessionId' | 'startedAt' | 'localDate'
  > | null;
}

/** Every achievement, locked or not. Nothing is stored, so they follow each edit. */
export function achievementsOf(summaries: WorkoutSummary[]): Achievement[] {
  const workouts = summaries.filter(isCounted).sort(byDate);
  const tallies = workouts.map(startTally());

  return ACHIEVEMENT_CODES.map(code => {
    const milestone: Milestone = MILESTONES[code];
    const { measure, goal, goalLb = Infinity } = milestone;
    const least = Math.min(goal, toKg(goalLb, 'lb')) - SLACK;
    const first = workouts[tallies.findIndex(tally => tally[measure] >= least)];

    return {
      ...milestone,
      code,
      value: (tallies.at(-1) ?? EMPTY_TALLY)[measure],
      unlockedBy: first
        ? {
            sessionId: first.sessionId,
            startedAt: first.startedAt,
            localDate: first.localDate
          }
        : null
    };
  });
}
