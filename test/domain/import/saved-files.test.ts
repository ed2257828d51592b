import { openLog } from '@ironcue/domain/import/open-log';
import {
  bytesOf,
  METRIC,
  read,
  records,
  setsIn,
  strong
} from '@test/domain/import/logs';
import Papa from 'papaparse';
import { afterEach, describe, expect, it, vi } from 'vitest';

const CLEAN = strong(
  { title: 'Café, legs', weight: 102.5, note: 'Say "up"\nthen go' },
  {
    title: 'Café, legs',
    exercise: 'Running',
    weight: 0,
    reps: 0,
    distance: 5.125,
    seconds: 1800
  }
).join('\n');
const TABLE = Papa.parse(CLEAN).data;

const saved = (change, delimiter = ',') =>
  Papa.unparse(
    TABLE.map(row => row.map(change)),
    { delimiter }
  );

async function idsIn(file, answers) {
  const { workouts } = await records(file, answers);

  return workouts.flatMap(({ sets, updatedAt }) =>
    sets.map(set => `${set.id} ${updatedAt}`)
  );
}

describe('a file saved another way', () => {
  it.each(
    Object.entries({
      'with a byte-order mark': `\ufeff${CLEAN}`,
      'with Windows line endings': CLEAN.replaceAll('\n', '\r\n'),
      'with old Mac line endings': CLEAN.replaceAll('\n', '\r'),
      'with tabs': saved(cell => cell, '\t'),
      'with spaces after commas': saved(cell => cell, ', ')
        .replace(/ \r/g, '\r')
        .trim(),
      'with decimal commas': saved(
        cell => cell.replace('.', ',').replace('1800', '1.800'),
        ';'
      ),
      'with thousands commas': saved(cell => cell.replace('1800', '1,800')),
      'with units in its cells': CLEAN.replace('102.5', '102.5 kg'),
      'with separate accents': CLEAN.normalize('NFD'),
      'with a title': `sep=,\nMy "log, 2025\n\n${CLEAN}`,
      'with empty rows and totals': `${CLEAN}\n\n  \n,,,,\nTotal,,,,,102.5,5`,
      'with a header in capitals': CLEAN.replace(/.*/, line =>
        line.toUpperCase()
      ),
      'with its columns reversed': Papa.unparse(
        TABLE.map(row => row.toReversed())
      )
    })
  )('gives the same records %s', async (_, file) => {
    expect(await records(file)).toEqual(await records(CLEAN));
    expect(await read(file)).toMatchObject({ skipped: [], changed: [] });
  });

  it('is read in slices that split no row, letter or line ending', async () => {
    const rows = Array.from({ length: 3000 }, (_, at) => ({
      title: `Día ${at}`,
      note: '🏋️\n'.repeat(at % 9) + 'é'
    }));
    const file = strong(...rows, { reps: 'x5x' })
      .join('\n')
      .replaceAll('\n', '\r\n');
    const pace = vi.fn();
    const { workouts, skipped } = await read(file);

    await openLog(bytesOf(file), pace);

    expect(
      workouts.map(({ session }) => ({
        title: session.name,
        note: session.blocks[0].note
      }))
    ).toEqual(rows);
    expect(skipped).toMatchObject([{ line: file.split('\n').length }]);
    expect(pace.mock.calls.length).toBeGreaterThan(3);
    expect(pace).toHaveBeenLastCalledWith(1);
  });

  it('gives the same records with each row saved as one cell', async () => {
    const rows = strong(
      { title: 'Legs, heavy' },
      { title: 'Legs, heavy', order: 2 }
    );

    expect(await records(Papa.unparse(rows.map(row => [row])))).toEqual(
      await records(rows)
    );
  });

  it('does not guess whether 1,250 has a decimal comma', async () => {
    expect((await read(strong({ weight: '1,250' }))).skipped).toMatchObject([
      { reason: 'unclear_number' }
    ]);
    expect(
      await setsIn(strong({ weight: '1,250' }, { weight: '2,5' }))
    ).toMatchObject([{ weight: 1.25 }, { weight: 2.5 }]);
  });
});

describe('dates', () => {
  const datesIn = async (dates, answers) =>
    (
      await read(strong(...dates.map(date => ({ date }))), answers)
    ).workouts.map(({ session }) => session.localDate);

  it.each([
    '2025-11-18T18:30',
    '2025/11/18 18:30',
    '18/11/2025 18:30',
    '11/18/25 6:30\u202fPM',
    '18.11.2025 18.30',
    '18 Nov 2025, 6.30 pm',
    '2025-11-18 6:30:00 nachm.',
    '18 Νοε 2025, 6:30 μ.μ.',
    '18 Kas 2025 ÖS 6:30',
    '18 nov. 2025 à 18 h 30',
    'Nov 18, 2025, 6:30 p. m.',
    'mar. 18 nov. 2025 à 18h30',
    '18 de nov. de 2025, 18:30',
    '18 lis 2025, 18:30',
    '18. marrask. 2025 klo 18.30',
    '18 нояб. 2025 г., 18:30',
    '2025年11月18日 18:30',
    '45979.7708333333'
  ])('reads %s', async date => {
    const { workouts } = await records(strong({ date }));

    expect(workouts[0].session.startedAt).toBe(
      new Date(2025, 10, 18, 18, 30).toISOString()
    );
  });

  it('asks when no date shows whether the day or the month is first', async () => {
    const reading = await read(strong({ date: '03/04/2025' }));

    expect(reading.unanswered).toEqual([
      { about: 'dateOrder', example: '03/04/2025' }
    ]);
    expect(reading.totals).toMatchObject({ sets: 1, firstDate: null });
    expect(await datesIn(['03/04/2025'], { dateOrder: 'monthFirst' })).toEqual([
      '2025-03-04'
    ]);
    expect(await datesIn(['03/04/2025'], { dateOrder: 'dayFirst' })).toEqual([
      '2025-04-03'
    ]);
  });

  it('lets the rest of the file settle an order or a language', async () => {
    expect(await datesIn(['03/04/2025', '03/24/2025'])).toEqual([
      '2025-03-04',
      '2025-03-24'
    ]);
    expect(await datesIn(['1 lip 2025', '1 wrz 2025'])).toEqual([
      '2025-07-01',
      '2025-09-01'
    ]);
    expect(await datesIn(['1 lip 2025', '1 ruj 2025'])).toEqual([
      '2025-06-01',
      '2025-09-01'
    ]);
  });
});

describe('ids and stamps', () => {
  afterEach(() => vi.unstubAllEnvs());

  it('do not depend on the zone, the unit, the language, the title or dropped seconds', async () => {
    const ids = await idsIn(strong({}));

    vi.stubEnv('TZ', 'Pacific/Auckland');

    expect(
      await idsIn(
        strong({
          date: '24.03.2025 18:30',
          title: 'Beine',
          exercise: 'Kniebeuge',
          weight: 220
        }),
        { weightUnit: 'lb' }
      )
    ).toEqual(ids);
  });

  it('never change, since stored workouts have them', async () => {
    const { exercises, workouts } = await records(
      strong({ exercise: 'Tyre Flip' })
    );

    expect([exercises[0].id, workouts[0].sets[0].id, workouts[0].updatedAt])
      .toMatchInlineSnapshot(`
      [
        "i-22wli2kzpep8k",
        "i202503241830.0.0",
        "2025-03-23T10:00:00.000Z",
      ]
    `);
  });

  it('stay put when an answer brings a skipped row back', async () => {
    const file = strong({ weight: 1200 }, { order: 2 });
    const [, second] = await idsIn(file, { weightUnit: 'lb' });

    expect(await idsIn(file, METRIC)).toEqual([second]);
  });

  it('are the old ones and some new in a later export', async () => {
    const earlier = await idsIn(strong({}));
    const later = await idsIn(
      strong({ date: '2025-03-01 09:00:00' }, {}, { order: 2 })
    );

    expect(later.map(id => earlier.includes(id))).toEqual([false, true, false]);
  });

  it.each(['2025-03-24', '2025-03-24 00:00:00'])(
    'follow the title on %s, which has no time',
    async date => {
      const [, second] = await idsIn(strong({ date }, { date, title: 'Arms' }));

      expect(await idsIn(strong({ date, title: 'Arms' }))).toEqual([second]);
    }
  );

  it('differ for identical rows and for two workouts in one minute', async () => {
    const file = strong({}, {}, { date: '2025-03-24 18:30:50' });

    expect(new Set(await idsIn(file)).size).toBe(3);
    expect((await read(file)).totals.workouts).toBe(2);
  });
});
