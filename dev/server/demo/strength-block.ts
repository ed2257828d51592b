import type { DemoRecord } from '@dev/server/demo/demo-account';
import { templateRecord, type Routine } from '@dev/server/demo/routine';
import { UPPER_LOWER } from '@dev/server/demo/upper-lower';
import { workoutRecords } from '@dev/server/demo/workouts';
import type { Assignment } from '@ironcue/domain/coaching/assignment';

export const PROGRAMME_ID = 'demo-strength-block';

const LOADS = [100, 102.5, 105, 80, 107.5, 110, 112.5, 115];
const DAYS = [1, 2, 4, 6];

const ROUTINES: Routine[] = UPPER_LOWER.map(routine => ({
  ...routine,
  movements: routine.movements.map(movement => ({
    ...movement,
    targetWeight:
      movement.targetReps > 0 && !movement.targetPercent
        ? movement.load.start
        : null
  }))
}));

export const STRENGTH_BLOCK: DemoRecord[] = [
  ...ROUTINES.map(templateRecord),
  {
    resource: 'programmes',
    id: PROGRAMME_ID,
    data: {
      name: 'Strength block',
      weeks: LOADS.length,
      deloadWeeks: [4],
      days: LOADS.flatMap((loadPercent, week) =>
        ROUTINES.map(({ id }, index) => ({
          week: week + 1,
          day: DAYS[index]!,
          templateId: id,
          loadPercent
        }))
      )
    }
  }
];

/** The workout that completes an assignment, on its due date. */
export function completionOf({
  id,
  dueDate,
  templateId,
  workout,
  programme
}: Assignment): DemoRecord[] {
  const routine = ROUTINES.find(each => each.id === templateId)!;
  const movements = routine.movements.map((movement, index) => ({
    ...movement,
    ...workout.items[index]
  }));
  const { week, deload } = programme!;

  return workoutRecords(
    { ...routine, movements },
    {
      id,
      date: dueDate,
      progress: 2.5 * (week - 1),
      phase: deload ? 'deload' : 'building'
    }
  ).map(record =>
    record.resource === 'sessions'
      ? {
          ...record,
          data: { ...record.data, templateId: null, assignmentId: id }
        }
      : record
  );
}
