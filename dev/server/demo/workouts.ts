import type { TrainingDay } from '@dev/server/demo/calendar';
import { chance } from '@dev/server/demo/chance';
import type { DemoRecord } from '@dev/server/demo/demo-account';
import { effortsOf } from '@dev/server/demo/efforts';
import type { Movement, Routine } from '@dev/server/demo/routine';
import { groupBy } from '@ironcue/domain/collections';

const SET_SECONDS = 35;
const CHANGEOVER_SECONDS = 100;

const NOTES: Record<TrainingDay['phase'], string[]> = {
  building: [
    'Slept badly, but it went better than expected.',
    'Gym was packed. Had to wait for everything.',
    'Everything moved fast today.',
    'Grip gave out first. Bring chalk.',
    'Long day at work. Glad I came.'
  ],
  deload: ['Deload week: light and crisp.'],
  comeback: ['Back from holiday, easing in.']
};

function noteOf({ id, phase }: TrainingDay): string | undefined {
  const notes = NOTES[phase];

  return phase !== 'building' || chance('writes', id) < 0.15
    ? notes[Math.floor(chance('note', id) * notes.length)]
    : undefined;
}

/** A finished early-evening session, followed by its sets. */
export function workoutRecords(
  routine: Routine,
  day: TrainingDay
): DemoRecord[] {
  let time = new Date(`${day.date}T17:00`).getTime();

  function after(seconds: number): string {
    time += Math.round(seconds) * 1000;

    return new Date(time).toISOString();
  }

  function blockIdOf({ exerciseId }: Movement): string {
    return `${day.id}-${exerciseId}`;
  }

  /** One exercise, or a superset's exercises taking turns. */
  function perform(station: Movement[]): DemoRecord[] {
    const turns = station.flatMap(movement =>
      effortsOf(movement, day).map((effort, order) => ({
        movement,
        effort,
        order
      }))
    );

    after(CHANGEOVER_SECONDS);

    return turns
      .sort((a, b) => a.order - b.order)
      .map(({ movement, effort, order }) => {
        const blockId = blockIdOf(movement);
        const data = {
          ...effort,
          sessionId: day.id,
          exerciseId: movement.exerciseId,
          blockId,
          order,
          completed: true,
          completedAt: after(
            (effort.seconds ?? SET_SECONDS) + 25 * chance(blockId, order)
          )
        };

        after(effort.kind === 'warmup' ? 60 : (movement.restSeconds ?? 0));

        return { resource: 'sets', id: `${blockId}-${order}`, data };
      });
  }

  const stations = groupBy(
    routine.movements,
    ({ supersetGroup, exerciseId }) => supersetGroup ?? exerciseId
  );
  const startedAt = after(7200 * chance('start', day.id));
  const sets = [...stations.values()].flatMap(perform);
  const session: DemoRecord = {
    resource: 'sessions',
    id: day.id,
    data: {
      templateId: routine.id,
      name: routine.name,
      note: noteOf(day),
      state: 'finished',
      localDate: day.date,
      startedAt,
      endedAt: after(30),
      blocks: routine.movements.map(movement => ({
        ...movement,
        id: blockIdOf(movement),
        plan: movement
      }))
    }
  };

  return [session, ...sets];
}
