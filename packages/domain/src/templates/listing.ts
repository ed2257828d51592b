import { wordsOf } from '@ironcue/domain/catalogue/words';
import { compareText } from '@ironcue/domain/collections';
import type { Template } from '@ironcue/domain/records/template';

type Named = Pick<Template, 'id' | 'name'>;

function folded({ name }: Named): string {
  return wordsOf(name).join(' ');
}

/** By name, with "Week 2" before "Week 10". */
export function sortTemplates<Item extends Named>(templates: Item[]): Item[] {
  return templates
    .map(template => ({
      template,
      key: folded(template).replace(/\d+/g, digits => digits.padStart(8, '0'))
    }))
    .sort(
      (a, b) =>
        compareText(a.key, b.key) || compareText(a.template.id, b.template.id)
    )
    .map(({ template }) => template);
}

/** Case, accents and word order do not matter. */
export function findTemplates<Item extends Named>(
  templates: Item[],
  query: string
): Item[] {
  const words = wordsOf(query);

  return templates.filter(template =>
    words.every(word => folded(template).includes(word))
  );
}
