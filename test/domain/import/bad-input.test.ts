import { idSchema } from '@ironcue/domain/fields';
import { FileRefusal } from '@ironcue/domain/import/notices';
import { LIMITS } from '@ironcue/domain/limits';
import { RESOURCE_SCHEMAS } from '@ironcue/domain/sync/resources';
import {
  FITNOTES,
  HEVY,
  METRIC,
  NOW,
  read,
  records,
  STRONG,
  strong,
  strongRow
} from '@test/domain/import/logs';
import { runs } from '@test/support/junk';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

describe('a file', () => {
  it.each(
    [
      ['empty', ' \n'],
      ['too_large', new Uint8Array(LIMITS.csvImportBytes + 1)],
      ['not_utf8', Buffer.from(strong({ title: 'Café' }).join('\n'), 'latin1')],
      ['not_utf8', Buffer.from(strong({}).join('\n'), 'utf16le')],
      ['not_a_log', 'Date,Description,Category,Notes\n2025-03-24,Rent,Home,'],
      [
        'not_a_log',
        'Date,Exercise,Category,Sets,Reps,Weight\n2025-03-24,Squat,Legs,3,5,100'
      ],
      ['missing_column', [STRONG.replace('Reps,', ''), '2025-03-24']],
      ['repeated_column', [`${STRONG},Weight`, '2025-03-24']],
      ['broken_quotes', [STRONG, '2025-03-24,"Legs', strongRow()]],
      ['no_sets', STRONG]
    ].map(([code, file]) => ({ code, open: () => read(file) }))
  )('is refused as $code', async ({ code, open }) => {
    await expect(open()).rejects.toMatchObject({ code });
  });
});

describe('a row', () => {
  it.each([
    ['no_values', { weight: 0, reps: 0 }, ''],
    ['no_exercise', { exercise: '' }, ''],
    ['no_date', { date: '' }, ''],
    ['bad_date', { date: '2025-02-30' }, '2025-02-30'],
    ['future_date', { date: '2027-01-09' }, '2027-01-09'],
    ['bad_number', { weight: '6o' }, '6o'],
    ['bad_measure', { weight: 0, reps: 0, seconds: 90_000 }, '90000'],
    ['weight_range', { weight: 1001 }, '1001'],
    ['weight_range', { weight: -20 }, '-20'],
    ['reps_range', { reps: 1000 }, '1000'],
    ['cell_count', { extra: '' }, '']
  ])('is skipped and listed for %s', async (reason, cells, value) => {
    expect(await read(strong({ note: 'two\nlines' }, cells))).toMatchObject({
      totals: { workouts: 1, sets: 1, skipped: 1 },
      skipped: [{ line: 4, reason, value }]
    });
  });

  it('keeps its set, and puts what a set cannot hold in the note', async () => {
    const { workouts, changed } = await read(
      strong({ rpe: 11, reps: 7.5, seconds: 'ages' })
    );

    expect(workouts).toMatchObject([
      {
        session: { blocks: [{ note: '#1 ages, RPE 11, × 7.5' }] },
        sets: [{ reps: 7, rpe: null }]
      }
    ]);
    expect(changed).toHaveLength(3);
  });

  it('reads a negative weight as help on an assisted exercise', async () => {
    const { workouts } = await records(
      strong({ exercise: 'Pull Up (Assisted)', weight: -20 })
    );

    expect(workouts[0].sets).toMatchObject([
      { exerciseId: 'assisted-pull-up', weight: 20 }
    ]);
  });

  it('lists the end of a text that is too long', async () => {
    const { workouts, changed } = await read(
      strong({ title: `${'a'.repeat(119)}💪!` })
    );

    expect(workouts[0].session.name).toHaveLength(119);
    expect(changed).toEqual([{ line: 2, reason: 'text_cut', value: '💪!' }]);
  });
});

describe('a workout past the limits', () => {
  it.each([
    [Array(1001).fill({}), [1000, 1]],
    [
      Array.from({ length: 101 }, (_, at) => ({ exercise: `Lift ${at}` })),
      [100, 1]
    ]
  ])('is split, and loses no set (%#)', async (rows, sizes) => {
    const { workouts, changed } = await read(strong(...rows));

    expect(workouts.map(({ sets }) => sets.length)).toEqual(sizes);
    expect(changed).toMatchObject([
      { line: rows.length + 1, reason: 'workout_split' }
    ]);
  });
});

describe('generated input', () => {
  const answers = { ...METRIC, dateOrder: 'dayFirst' };
  const cell = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.double().map(String),
    fc.stringMatching(/^[-\d.,:/ ehm]{1,12}$/),
    fc.constantFrom(
      '',
      '\0',
      '__proto__',
      '2027-01-07 23:59',
      '2027-01-08',
      '1901-01-01 00:00+99',
      '9'.repeat(400),
      '💪'.repeat(1100)
    )
  );
  const row = fc.dictionary(
    fc.constantFrom(
      ...'date title duration exercise order weight reps distance seconds note workoutNote rpe'.split(
        ' '
      )
    ),
    cell,
    { maxKeys: 4 }
  );

  async function expectStorable(file) {
    const { exercises, workouts } = await records(file, answers);
    const all = [
      ...exercises.map(({ id, data }) => ['exercises', { id, ...data }]),
      ...workouts.map(({ session }) => ['sessions', session]),
      ...workouts.flatMap(({ sets }) => sets.map(set => ['sets', set]))
    ];

    for (const [resource, { id, ...data }] of all) {
      expect(idSchema.parse(id)).toBe(id);
      expect(RESOURCE_SCHEMAS[resource].parse(data)).toEqual(data);
    }

    expect(new Set(all.map(([, { id }]) => id)).size).toBe(all.length);
    expect(
      workouts
        .flatMap(each => [each.updatedAt, each.session.endedAt])
        .filter(at => new Date(at) > NOW)
    ).toEqual([]);
  }

  it('gives records that pass the schemas, whatever the cells hold', () =>
    fc.assert(
      fc.asyncProperty(fc.array(row), rows =>
        expectStorable(strong({}, ...rows))
      ),
      runs(60)
    ));

  it('gives such records or a refusal, however a file is damaged', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(STRONG, STRONG, HEVY, FITNOTES),
        fc.array(
          fc.tuple(
            fc.nat(300),
            fc.nat(9),
            fc.constantFrom('"', ',', '\n', '\r', ';', '')
          )
        ),
        async (header, edits) => {
          const file = edits.reduce(
            (text, [at, cut, put]) =>
              text.slice(0, at) + put + text.slice(at + cut),
            [header, strongRow(), strongRow({ note: 'a,b' }), strongRow()].join(
              '\n'
            )
          );

          await expectStorable(file).catch(error =>
            expect(error).toBeInstanceOf(FileRefusal)
          );
        }
      ),
      runs(100)
    ));
});
