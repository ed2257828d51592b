import { proposeMatches } from '@ironcue/domain/import/matching';
import { openLog } from '@ironcue/domain/import/open-log';
import { readLog } from '@ironcue/domain/import/read-log';
import { recordsOf } from '@ironcue/domain/import/records';

export const NOW = new Date('2027-01-07T12:00:00Z');

export const STRONG =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';
export const HEVY =
  'title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,set_type,weight_kg,reps,distance_km,duration_seconds,rpe';
export const FITNOTES =
  'Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time,Comment';

export const METRIC = { weightUnit: 'kg', distanceUnit: 'km' };

export function bytesOf(file) {
  return file instanceof Uint8Array
    ? file
    : new TextEncoder().encode([file].flat().join('\n'));
}

export async function read(file, answers = METRIC) {
  return readLog(await openLog(bytesOf(file)), answers, NOW);
}

export async function records(file, answers = METRIC) {
  const reading = await read(file, answers);

  return recordsOf(reading, await proposeMatches(reading, []));
}

export async function setsIn(file, answers = METRIC) {
  return (await records(file, answers)).workouts.flatMap(({ sets }) => sets);
}

export function strongRow(cells = {}) {
  return Object.values({
    date: '2025-03-24 18:30:15',
    title: 'Legs',
    duration: '1h 5m',
    exercise: 'Squat (Barbell)',
    order: 1,
    weight: 100,
    reps: 5,
    distance: 0,
    seconds: 0,
    note: '',
    workoutNote: '',
    rpe: '',
    ...cells
  })
    .map(cell =>
      /[",\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell
    )
    .join();
}

export function strong(...rows) {
  return [STRONG, ...rows.map(strongRow)];
}
