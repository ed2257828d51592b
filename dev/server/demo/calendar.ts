import { chance } from '@dev/server/demo/chance';
import { shiftDate } from '@ironcue/domain/dates';

const DAYS_OF_WEEK = [1, 2, 4, 6];
const OFTEN_MISSED = 2;

export interface TrainingDay {
  /** Counted from the first week, so it is the same whenever the demo is added. */
  id: string;
  date: string;
  /** Weeks' worth of strength gained so far. */
  progress: number;
  phase: 'building' | 'deload' | 'comeback';
}

/** Three or four days a week, the last of them on the last day. */
export function trainingDays(
  firstDate: string,
  weeks: number,
  { deload, holiday }: { deload: number; holiday: number }
): TrainingDay[] {
  const phases = new Map<number, TrainingDay['phase']>([
    [deload, 'deload'],
    [holiday + 1, 'comeback']
  ]);
  const days: TrainingDay[] = [];
  let progress = 0;

  for (let week = 0; week < weeks; week += 1) {
    if (week === holiday) {
      progress -= 3;
      continue;
    }

    const phase = phases.get(week) ?? 'building';
    const busy = chance('busy', week) < 0.35;

    for (const day of DAYS_OF_WEEK) {
      if (!busy || day !== OFTEN_MISSED) {
        const date = shiftDate(firstDate, week * 7 + day);

        days.push({ id: `demo-w${week}-d${day}`, date, progress, phase });
      }
    }

    progress += phase === 'deload' ? 0 : 0.3 + 1.6 * chance('gain', week);
  }

  return days;
}
