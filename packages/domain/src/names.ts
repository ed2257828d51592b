import { wordsOf } from '@ironcue/domain/catalogue/words';
import { compareText } from '@ironcue/domain/collections';

interface Named {
  id: string;
  name: string;
}

function folded(text: string): string {
  return wordsOf(text).join(' ');
}

/** With "Week 2" before "Week 10". */
export function sortByName<Item extends Named>(items: Item[]): Item[] {
  return items
    .map(item => ({
      item,
      key: folded(item.name).replace(/\d+/g, digits => digits.padStart(8, '0'))
    }))
    .sort(
      (a, b) => compareText(a.key, b.key) || compareText(a.item.id, b.item.id)
    )
    .map(({ item }) => item);
}

/** Case, accents and word order do not matter. */
export function findByWords<Item>(
  items: Item[],
  query: string,
  textOf: (item: Item) => string
): Item[] {
  const words = wordsOf(query);

  return items.filter(item =>
    words.every(word => folded(textOf(item)).includes(word))
  );
}

export function findByName<Item extends Named>(
  items: Item[],
  query: string
): Item[] {
  return findByWords(items, query, ({ name }) => name);
}
