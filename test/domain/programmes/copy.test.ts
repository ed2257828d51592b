import { copyOfProgramme } from '@ironcue/domain/programmes/copy';
import { programmeOf, templatesById } from '@ironcue/domain/programmes/draft';
import { anItem } from '@test/domain/templates/support';
import { expect, it } from 'vitest';

const legs = { id: 'legs', name: 'Legs', items: [anItem()] };
const push = { id: 'push', name: 'Push', items: [] };
const week = loadPercent => ({
  deload: false,
  days: [
    { day: 1, templateId: 'legs', loadPercent },
    { day: 4, templateId: 'deleted', loadPercent }
  ]
});
const draft = {
  name: 'Block ',
  source: 'manual',
  weeks: [week(100), week(105)],
  templates: []
};

function copyOf(from, stored, programmeNames = ['Block']) {
  let made = 0;

  return copyOfProgramme(from, {
    templates: templatesById(stored, from.templates),
    programmeNames,
    suffix: ' copy',
    newId: () => `new-${++made}`
  });
}

it('copies each template in use once, and puts the copy on its days', () => {
  const copy = copyOf(draft, [legs, push]);

  expect(copy.name).toBe('Block copy');
  expect(copy.templates).toEqual([{ ...legs, id: 'new-1', name: 'Legs copy' }]);
  expect(
    programmeOf(copy).days.map(day => `${day.templateId} ${day.loadPercent}`)
  ).toEqual(['new-1 100', 'deleted 100', 'new-1 105', 'deleted 105']);
});

it('puts unsaved edits of templates into the copies alone', () => {
  const items = [anItem({ targetWeight: 40 })];
  const templates = [
    { ...legs, items },
    { ...push, items }
  ];

  expect(copyOf({ ...draft, templates }, [legs, push]).templates).toEqual([
    { id: 'new-1', name: 'Legs copy', items },
    { id: 'new-2', name: 'Push copy', items }
  ]);
});

it('numbers a later copy and its templates alike', () => {
  const earlier = { ...legs, id: 'earlier', name: 'Legs copy' };

  expect(copyOf(draft, [legs, earlier], ['Block copy 2'])).toMatchObject({
    name: 'Block copy 3',
    templates: [{ name: 'Legs copy 3' }]
  });
});
