import { builtInExercises } from '@ironcue/domain/catalogue/catalogue';
import {
  catalogueEntrySchema,
  catalogueStepsSchema
} from '@ironcue/domain/catalogue/format';
import { instructionsOf } from '@ironcue/domain/catalogue/instructions';
import { phraseOf } from '@ironcue/domain/catalogue/phrase';
import { STAPLES } from '@ironcue/domain/catalogue/staples';
import { groupBy } from '@ironcue/domain/collections';
import { EQUIPMENT, MUSCLES } from '@ironcue/domain/records/exercise';
import { ownExercise } from '@test/domain/catalogue/own-exercise';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

const ids = builtInExercises.map(({ id }) => id);

function read(folder, muscle) {
  const file = muscle.replace(/[A-Z]/, '-$&').toLowerCase();

  return JSON.parse(
    readFileSync(`packages/domain/src/catalogue/${folder}/${file}.json`, 'utf8')
  );
}

function repeated(values) {
  return [...groupBy(values, value => value)]
    .filter(([, group]) => group.length > 1)
    .map(([value]) => value);
}

function namesAndAliases(keyOf) {
  return builtInExercises.flatMap(({ name, aliases }) => [
    ...new Set([name, ...aliases].map(phraseOf).map(keyOf))
  ]);
}

describe.each(MUSCLES)('the files for %s', muscle => {
  const rows = read('exercises', muscle);
  const rowIds = rows.map(({ id }) => id);

  it('hold at least ten rows, each with every field written out', () => {
    expect(rows.length).toBeGreaterThanOrEqual(10);
    expect(catalogueEntrySchema.array().parse(rows)).toStrictEqual(rows);
  });

  it('give the exercises that have it as their primary muscle', () => {
    expect(
      builtInExercises
        .filter(({ primaryMuscle }) => primaryMuscle === muscle)
        .map(({ id }) => id)
    ).toEqual(rowIds);
  });

  it('hold three to five steps for each row and for nothing else', () => {
    const steps = catalogueStepsSchema.parse(read('instructions', muscle));

    expect(new Set(Object.keys(steps))).toEqual(new Set(rowIds));
  });
});

describe('the catalogue', () => {
  it('has at least 500 exercises, on every kind of equipment', () => {
    expect(ids.length).toBeGreaterThanOrEqual(500);
    expect(new Set(builtInExercises.map(({ equipment }) => equipment))).toEqual(
      new Set(EQUIPMENT)
    );
  });

  it('uses each id once', () => {
    expect(repeated(ids)).toEqual([]);
  });

  it('keeps every id that logged sets may refer to', () => {
    const permanent = readFileSync(
      new URL('permanent-ids.txt', import.meta.url),
      'utf8'
    );

    expect([...ids].sort()).toEqual(permanent.trim().split(/\s+/).sort());
  });

  it('gives each name and alias to one exercise', () => {
    expect(repeated(namesAndAliases(({ joined }) => joined))).toEqual([]);
  });

  it('lets word order tell two exercises apart only where it is a direction', () => {
    expect(repeated(namesAndAliases(({ unordered }) => unordered))).toEqual([
      'cable fly high low to',
      'cable high low to woodchop'
    ]);
  });

  it('has no name or alias that names other equipment', () => {
    const kinds = {
      barbell: 'barbell',
      dumbbell: 'dumbbell',
      kettlebell: 'kettlebell',
      cable: 'cable',
      band: 'band',
      smith: 'smithMachine',
      ez: 'ezBar'
    };
    const wrong = builtInExercises.flatMap(({ name, aliases, equipment }) =>
      [name, ...aliases].filter(text =>
        Object.entries(kinds).some(
          ([word, kind]) =>
            kind !== equipment && phraseOf(text).stems.includes(word)
        )
      )
    );

    expect(wrong).toEqual([]);
  });

  it('lists no muscle twice for an exercise', () => {
    expect(
      builtInExercises.filter(
        each =>
          repeated([each.primaryMuscle, ...each.secondaryMuscles]).length > 0
      )
    ).toEqual([]);
  });

  it('counts weight as help on assisted exercises and on no others', () => {
    expect(
      builtInExercises.filter(({ tracking }) => tracking === 'assisted')
    ).toEqual(builtInExercises.filter(({ name }) => name.includes('Assisted')));
  });

  it('has every staple', () => {
    expect(STAPLES.filter(id => !ids.includes(id))).toEqual([]);
  });
});

describe('instructionsOf', () => {
  it('gives a built-in exercise one step a line', () => {
    const squat = builtInExercises.find(({ id }) => id === 'squat');

    expect(instructionsOf(squat).split('\n')).toEqual(
      read('instructions', 'quads').squat
    );
  });

  it('shares no step between exercises', () => {
    const steps = builtInExercises.flatMap(each =>
      instructionsOf(each).split('\n')
    );

    expect(repeated(steps.map(step => phraseOf(step).unordered))).toEqual([]);
  });

  it.each(['mine', 'squat', 'constructor'])(
    'gives a custom exercise with the id %s its own text',
    id => {
      expect(
        instructionsOf(
          ownExercise('Mine', { id, instructions: 'Lift.\nLower.' })
        )
      ).toBe('Lift.\nLower.');
    }
  );
});
