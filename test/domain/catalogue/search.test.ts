import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import { searchExercises } from '@ironcue/domain/catalogue/search';
import { MUSCLES } from '@ironcue/domain/records/exercise';
import { ownExercise } from '@test/domain/catalogue/own-exercise';
import { describe, expect, it } from 'vitest';

const { all } = indexExercises([]);
const nameOf = ({ name }) => name;
const mostly = favourite => id => (id === favourite ? 50 : 0);
const working = muscle =>
  all.filter(each =>
    [each.primaryMuscle, ...each.secondaryMuscles].includes(muscle)
  );

function find(query, { own = [], ...search } = {}) {
  const exercises = [...all, ...own.map(name => ownExercise(name))];

  return searchExercises(exercises, { query, ...search }).map(nameOf);
}

describe('searching by name', () => {
  it.each([
    ['  BENCH   press ', 'Bench Press'],
    ['press bench', 'Bench Press'],
    ['bénch-préss', 'Bench Press'],
    ['pullup', 'Pull-Up'],
    ['pull up', 'Pull-Up'],
    ['pullu', 'Pull-Up'],
    ['dead lift', 'Deadlift'],
    ['lat pull down', 'Lat Pulldown'],
    ['farmer’s walk', "Farmer's Walk"],
    ['inc dum ben', 'Incline Dumbbell Bench Press'],
    ['Squat (Barbell)', 'Squat'],
    ['barbell row', 'Bent-Over Row'],
    ['bicep curl', 'Dumbbell Curl'],
    ['ham curl', 'Seated Leg Curl'],
    ['ab machine', 'Machine Crunch'],
    ['side delt', 'Dumbbell Lateral Raise'],
    ['dip machine', 'Seated Dip Machine'],
    ['Triceps Extension (Dumbbell)', 'Overhead Dumbbell Triceps Extension']
  ])('reads %j as %s', (query, name) => {
    expect(find(query)[0]).toBe(name);
  });

  it('finds for bench all the names that contain it and no others', () => {
    expect(find('bench').sort()).toEqual(
      all
        .map(nameOf)
        .filter(name => /bench/i.test(name))
        .sort()
    );
  });

  it.each([
    ['developpe', 'Développé couché'],
    ['ЛЕЖА жим', 'Жим лёжа'],
    ['ベンチ', 'インクラインベンチプレス'],
    ['卧推', '上斜卧推'],
    ['스쿼', '스쿼트'],
    ['ضغط', 'ضغط الصدر'],
    ['बैठक', 'दंड बैठक'],
    ['drucken', 'Schrägbankdrücken'],
    ['🔥', 'Finisher 🔥']
  ])('finds %s in the custom name %s', (query, name) => {
    expect(find(query, { own: [name] })).toEqual([name]);
  });

  it.each(['xylophone', 'warm up', '.*', '%', 'constructor', '__proto__'])(
    'finds nothing for %s',
    query => {
      expect(find(query)).toEqual([]);
    }
  );

  it('reads no more of a query than a name can hold', () => {
    expect(find(`bench${' '.repeat(200)}${'x'.repeat(1e6)}`)).toEqual(
      find('bench')
    );
  });
});

describe('searching by muscle', () => {
  it.each([
    ...MUSCLES.map(muscle => [muscle, muscle]),
    ['upper back', 'upperBack'],
    ['Lower-Back', 'lowerBack'],
    ['lat', 'lats'],
    ['quad', 'quads'],
    ['calf', 'calves'],
    ['pecs', 'chest'],
    ['back', 'lats'],
    ['legs', 'hamstrings']
  ])('finds for %s every exercise that works %s', (query, muscle) => {
    expect(find(query)).toEqual(
      expect.arrayContaining(working(muscle).map(nameOf))
    );
  });

  it('still finds names that contain the word', () => {
    expect(find('chest')).toContain('Chest-Supported Dumbbell Row');
  });

  it('keeps a favourite in which the muscle only helps below its own exercises', () => {
    expect(find('triceps', { usage: mostly('bench-press') })[0]).toBe(
      'Triceps Pushdown'
    );
  });
});

describe('aliases and near misses', () => {
  it.each([
    ['rdl', 'Romanian Deadlift'],
    ['ohp', 'Overhead Press'],
    ['military press', 'Overhead Press'],
    ['pec deck', 'Machine Chest Fly'],
    ['back squat', 'Squat'],
    ['press-ups', 'Push-Up'],
    ['high to low cable fly', 'Cable Crossover'],
    ['low to high cable fly', 'Low Cable Fly'],
    ['squats', 'Squat'],
    ['crunches', 'Crunch'],
    ['skullcrushers', 'Skull Crusher'],
    ['db flyes', 'Dumbbell Fly'],
    ['bb curl', 'Barbell Curl'],
    ['kb swings', 'Kettlebell Swing'],
    ['db rdl', 'Dumbbell Romanian Deadlift'],
    ['sqaut', 'Squat'],
    ['dedlift', 'Deadlift'],
    ['vench', 'Bench Press'],
    ['pulups', 'Pull-Up'],
    ['hack sqat', 'Hack Squat'],
    ['inclnie dumbell perss', 'Incline Dumbbell Bench Press'],
    ['hamstirngs', 'Hamstring Bridge']
  ])('reads %j as %s', (query, name) => {
    expect(find(query)[0]).toBe(name);
  });

  it('leaves them out when a name matches', () => {
    expect(find('rdl', { own: ['Tempo RDL'] })).toEqual(['Tempo RDL']);
    expect(find('sqaut', { own: ['Sqaut'] })).toEqual(['Sqaut']);
  });

  it('matches no letters that only meet across a gap', () => {
    expect(find('rdl', { own: ['Forward Lunge'] })).not.toContain(
      'Forward Lunge'
    );
    expect(find('ohp', { own: ['Pharaoh Press'] })).toEqual([
      'Overhead Press',
      'Seated Overhead Press',
      'Standing Dumbbell Press'
    ]);
  });

  it('lets no letters inside a word hide an alias', () => {
    expect(find('rdl', { own: ['Hurdle Hop'] })[0]).toBe('Romanian Deadlift');
  });
});

describe('ranking', () => {
  it('puts every exercise first for its own name, however little it is done', () => {
    const beaten = all.filter(
      ({ id, name }) =>
        find(name, { usage: other => Number(other !== id) })[0] !== name
    );

    expect(beaten).toEqual([]);
  });

  it('follows the exact name with what the user does most', () => {
    expect(
      find('squat', { usage: mostly('zercher-squat') }).slice(0, 3)
    ).toEqual(['Squat', 'Zercher Squat', 'Front Squat']);
  });

  it.each([
    ['ben', 'Bench Press'],
    ['dead', 'Deadlift'],
    ['row', 'Bent-Over Row'],
    ['curl', 'Dumbbell Curl'],
    ['incline bench', 'Incline Bench Press'],
    ['db bench', 'Dumbbell Bench Press'],
    ['chest press', 'Machine Chest Press'],
    ['t bar', 'T-Bar Row'],
    ['trap bar', 'Trap Bar Deadlift'],
    ['bike', 'Stationary Bike'],
    ['cardio', 'Treadmill']
  ])('opens %s with %s for a new user', (query, name) => {
    expect(find(query)[0]).toBe(name);
  });

  it('puts a match inside a word last, even for a favourite', () => {
    expect(
      find('chin', { usage: mostly('machine-crunch') }).slice(0, 3)
    ).toEqual(['Chin-Up', 'Assisted Chin-Up', 'Machine Crunch']);
  });

  it('keeps the given order without a query, after what the user does most', () => {
    expect(find('  ')).toEqual(all.map(nameOf));
    expect(find(undefined, { usage: mostly('plank') })[0]).toBe('Plank');
  });
});

describe('filters', () => {
  it('lists a muscle as primary, then as secondary', () => {
    const found = searchExercises(all, { muscle: 'lats' });
    const primary = all.filter(each => each.primaryMuscle === 'lats');

    expect(new Set(found.slice(0, primary.length))).toEqual(new Set(primary));
    expect(new Set(found.slice(primary.length))).toEqual(
      new Set(all.filter(each => each.secondaryMuscles.includes('lats')))
    );
  });

  it('opens a filter on the common lifts', () => {
    expect(find('', { muscle: 'chest' })[0]).toBe('Bench Press');
  });

  it('combines a query, a muscle and equipment', () => {
    expect(find('row', { muscle: 'lats', equipment: 'kettlebell' })).toEqual([
      'Kettlebell Row',
      'Gorilla Row'
    ]);
  });

  it('makes no guesses when a filter hides the matches', () => {
    expect(find('bench', { equipment: 'cable' })).toEqual([]);
  });
});
