import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import { guardText, unguardText } from '@ironcue/domain/export/csv-format';
import { writeCsv } from '@ironcue/domain/export/write-csv';
import { toKg } from '@ironcue/domain/units';
import { awkwardText } from '@test/domain/export/arbitraries';
import { joined } from '@test/fakes/files';
import { aWorkout } from '@test/support/records';
import { assert, property } from 'fast-check';
import { expect, it } from 'vitest';

function csvOf(...workouts) {
  return joined(writeCsv([workouts], indexExercises([])));
}

it('writes a row that a spreadsheet reads as it was typed', async () => {
  const csv = await csvOf(
    aWorkout([{ id: 's', weight: toKg(225, 'lb'), rpe: 8.5 }], {
      id: 'w',
      name: '=SUM(A1)',
      note: 'Très "dur";\nok'
    })
  );
  const [header, ...rows] = csv.split('\r\n');

  expect(header).toMatch(/^\ufeff"Date","Workout","Exercise",/);
  expect(rows).toEqual([
    `"2026-03-02","'=SUM(A1)","Squat",1,"normal",${toKg(225, 'lb')},225,5,8.5,,,,,,` +
      '"Très ""dur"";\nok","2026-03-02T17:00:00.000Z","2026-03-02T18:00:00.000Z",' +
      '"quads","barbell","weightReps","w","block-squat","squat","s"',
    ''
  ]);
});

it('holds the ticked sets of finished and active workouts, and no others', async () => {
  const csv = await csvOf(
    aWorkout([{ id: 'done' }, { completed: false }]),
    aWorkout([{ id: 'now' }, { completed: false }], { state: 'active' }),
    aWorkout([{}], { state: 'discarded' }),
    aWorkout([{}], { origin: 'external' })
  );

  expect(csv.match(/[^"]+(?="\r\n)/g)).toEqual(['Set ID', 'done', 'now']);
});

it.each([
  '=1+1',
  '+1',
  '-2+3',
  '@A1',
  '＝1',
  '\t=1',
  "'=1",
  '5/3/1',
  '007',
  '1e5'
])('guards %j', text => expect(guardText(text)).toBe(`'${text}`));

it.each(['Squat', '5x5', "'Tis leg day", 'a=b', ''])('leaves %j alone', text =>
  expect(guardText(text)).toBe(text)
);

it('undoes the guard exactly, and starts no cell as a formula', () => {
  assert(
    property(awkwardText, text => {
      expect(unguardText(guardText(text))).toBe(text);
      expect(guardText(text)).not.toMatch(/^[=+\-@\t\r]/);
    }),
    { seed: 9, numRuns: 2000 }
  );
});
