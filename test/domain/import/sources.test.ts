import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import { writeCsv } from '@ironcue/domain/export/write-csv';
import { fromKg } from '@ironcue/domain/units';
import {
  FITNOTES,
  HEVY,
  read,
  records,
  setsIn,
  strong,
  strongRow
} from '@test/domain/import/logs';
import { describe, expect, it } from 'vitest';

const minutesOf = ({ startedAt, endedAt }) =>
  (Date.parse(endedAt) - Date.parse(startedAt)) / 60_000;

const HEVY_LOG = [
  HEVY,
  'Push,"25 Mar 2025, 07:00","25 Mar 2025, 07:45",Short,Bench Press (Barbell),0,Pause,0,warmup,40,10,,,',
  'Push,"25 Mar 2025, 07:00","25 Mar 2025, 07:45",Short,Bench Press (Barbell),0,Pause,1,dropset,62.5,8,,0,9.5',
  'Push,"25 Mar 2025, 07:00","25 Mar 2025, 07:45",Short,=Garage Hold,0,,0,normal,,,,45,',
  'Push,"25 Mar 2025, 07:00","25 Mar 2025, 07:45",Short,Bench Press (Barbell),,,0,failure,50,12,,,',
  'Run,"Mar 24, 2025, 12:05 AM","Mar 24, 2025, 12:35 AM",,Running,,,0,normal,,,5.125,1800,'
];

describe('Strong', () => {
  it('keeps kinds, effort, notes and the rest timer', async () => {
    const { workouts } = await records(
      strong(
        { order: 'W', weight: 60, note: 'Belt\\nChalk', workoutNote: 'Tired' },
        { order: 'Ruhezeit', weight: 0, reps: '0.0', seconds: '120.0' },
        { order: 1, reps: '5.0', rpe: 8.5 },
        { order: 'D', weight: 80 },
        { order: 'F', weight: 140, reps: 0 },
        { order: 'Note', weight: '', reps: '', note: 'Knee fine' }
      )
    );
    const [{ session, sets }] = workouts;

    expect(session).toMatchObject({
      name: 'Legs',
      note: 'Tired',
      localDate: '2025-03-24',
      startedAt: new Date(2025, 2, 24, 18, 30, 15).toISOString(),
      state: 'finished',
      origin: 'imported',
      shared: false,
      blocks: [
        {
          exerciseId: 'squat',
          note: 'Belt\nChalk\nKnee fine',
          restSeconds: 120
        }
      ]
    });
    expect(sets.map(set => [set.kind, set.weight, set.reps, set.rpe])).toEqual([
      ['warmup', 60, 5, null],
      ['normal', 100, 5, 8.5],
      ['drop', 80, 5, null],
      ['failure', 140, 0, null]
    ]);
  });

  it.each([
    [
      'Date,Workout Name,Exercise Name,Set Order,lb,Reps,mi,Seconds',
      '2025-03-24 18:30:15,A,Sled,1,225,5,0.5,0'
    ],
    [
      'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;RPE;Distance;Distance Unit;Seconds',
      '2025-03-24 18:30:15;A;Sled;0;225;lbs;5;;0.5;mi.;0'
    ],
    [
      'Workout #;Date;Workout Name;Duration (sec);Exercise Name;Set Order;Weight (lbs);Reps;Distance (meters)',
      '1;2025-03-24 18:30:15;A;3600;Sled;1;225;5;804.672'
    ]
  ])('takes the units from %s', async (...file) => {
    const [set] = await setsIn(file, {});

    expect([fromKg(set.weight, 'lb'), set.metres]).toEqual([225, 804.672]);
  });

  it.each([
    'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE',
    'Fecha,Sesión,Duración,Nombre del ejercicio,N.º,Peso,Rep.,Distancia,Segundos,Notas,Otras,RPE',
    '日付,名前,時間,種目,順序,重量,回数,距離,秒,メモ,備考,RPE'
  ])('reads the header %s', async header => {
    const row = { note: 'Belt', workoutNote: 'Tired', rpe: 8 };

    expect(await records([header, strongRow(row)])).toEqual(
      await records(strong(row))
    );
  });

  it.each([
    ['30s', 0.5],
    ['2h 18m', 138],
    ['42min', 42],
    ['1 h 46 min', 106],
    ['1 Std. 5 Min.', 65],
    ['3600', 60],
    ['1:05', 65],
    ['', 0]
  ])('reads the duration “%s”', async (duration, minutes) => {
    const { workouts, changed } = await read(strong({ duration }));

    expect([minutesOf(workouts[0].session), changed]).toEqual([minutes, []]);
  });

  it('gives no duration to a workout left running, unless its sets took that long', async () => {
    const { workouts, changed } = await read(
      strong(
        { duration: '2d 1h' },
        {
          date: '2025-03-29 08:00',
          duration: '9h',
          exercise: 'Hiking',
          seconds: 30_000
        }
      )
    );

    expect(workouts.map(({ session }) => minutesOf(session))).toEqual([0, 540]);
    expect(changed).toEqual([{ line: 2, reason: 'left_open', value: '2d 1h' }]);
  });

  it('names a column that it cannot place, where that first holds something', async () => {
    const { workouts, changed } = await read([
      'Datum;Trainingsname;Dauer (Sek.);Übung;Gewicht (kg);Wdh.;Bemerkung;Leer',
      '24.03.2025 18:30;Beine;3600;Squat;100;5;;',
      '24.03.2025 18:30;Beine;3600;Squat;100;5;Gürtel;',
      '24.03.2025 18:30;Beine;3600;Squat;100;5;Schwer;'
    ]);

    expect(minutesOf(workouts[0].session)).toBe(60);
    expect(changed).toEqual([
      { line: 3, reason: 'unknown_column', value: 'Bemerkung' }
    ]);
  });

  it('joins rows that take turns, and starts a block when the numbers do', async () => {
    const row = (exercise, order) => ({ exercise, order });
    const { workouts } = await records(
      strong(
        row('Squat', 1),
        row('Deadlift', 1),
        row('Squat', 2),
        row('Deadlift', 2),
        row('Squat', 1)
      )
    );

    expect(workouts[0].session.blocks.map(block => block.exerciseId)).toEqual([
      'squat',
      'deadlift',
      'squat'
    ]);
  });

  it('asks for the units that a file leaves out, and stores nothing until told', async () => {
    const file = strong({ weight: 135 }, { exercise: 'Running', distance: 3 });

    expect((await read(file, {})).unanswered).toEqual([
      { about: 'weightUnit', example: 'Squat (Barbell): 135' },
      { about: 'distanceUnit', example: 'Running: 3' }
    ]);
    await expect(records(file, { weightUnit: 'lb' })).rejects.toMatchObject({
      code: 'unanswered'
    });
    expect((await read(strong({ weight: '0.0' }), {})).unanswered).toEqual([]);
  });
});

describe('Hevy', () => {
  it('keeps superset 0, a second visit, times and distances', async () => {
    const [run, push] = (await records(HEVY_LOG, {})).workouts;

    expect(run.session.startedAt).toBe(
      new Date(2025, 2, 24, 0, 5).toISOString()
    );
    expect(run.sets).toMatchObject([{ metres: 5125, seconds: 1800 }]);
    expect([push.session.note, minutesOf(push.session)]).toEqual(['Short', 45]);
    expect(
      push.session.blocks.map(block => [block.supersetGroup, block.note])
    ).toEqual([
      [0, 'Pause'],
      [0, ''],
      [null, '']
    ]);
    expect(push.sets.map(set => set.kind)).toEqual([
      'warmup',
      'drop',
      'normal',
      'failure'
    ]);
  });
});

describe('FitNotes', () => {
  it('makes a workout of each day, with comments by set', async () => {
    const { workouts } = await records(
      [
        FITNOTES,
        '2025-03-24,Barbell Squat,Legs,100.0,5,,,,',
        '2025-03-25,Cycling,Cardio,,,2.5,mi,1:02:03,',
        '2025-03-24,Barbell Squat,Legs,100.0,5,,,,Slow'
      ],
      {}
    );

    expect(workouts).toMatchObject([
      {
        session: { blocks: [{ note: '#2 Slow' }] },
        sets: [{ weight: 100 }, { weight: 100 }]
      },
      { sets: [{ exerciseId: 'cycling', metres: 4023.36, seconds: 3723 }] }
    ]);
  });

  it('takes the typed weight where there is a column for each unit', async () => {
    const [pounds, kilos] = await setsIn(
      [
        'Date,Exercise,Category,Weight (kg),Weight (lbs),Reps',
        '2025-03-24,Squat,Legs,61.23,135.00,5',
        '2025-03-24,Squat,Legs,62.50,137.79,5'
      ],
      {}
    );

    expect([fromKg(pounds.weight, 'lb'), kilos.weight]).toEqual([135, 62.5]);
  });
});

describe('Ironcue', () => {
  it('reads its own CSV back with the same ids', async () => {
    const first = await records(HEVY_LOG);
    const own = first.exercises.map(({ id, data }) => ({
      ...data,
      id,
      ownerId: 'me'
    }));
    let csv = '';

    for await (const piece of writeCsv([first.workouts], indexExercises(own))) {
      csv += piece;
    }

    expect((await read(csv)).source).toBe('Ironcue');
    expect(await records(csv, {})).toEqual(first);
  });
});
