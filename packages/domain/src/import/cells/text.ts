import { wordsOf } from '@ironcue/domain/catalogue/words';
import fnv1a from '@sindresorhus/fnv1a';

// Terminal colours and control characters, which a screen cannot show.
const UNSEEN = /\x1b\[[\d;]*m|[\0-\x08\x0b-\x1f\x7f]/g;

export function cleanText(cell: string): string {
  return cell.replace(UNSEEN, '').replaceAll('\xa0', ' ').normalize().trim();
}

/** The same whatever the case, accents, spacing or punctuation. */
export function keyOf(text: string): string {
  const clean = cleanText(text);

  return wordsOf(clean).join('') || clean;
}

/** Stored ids are made of it, so it can never change. */
export function digestOf(key: string): string {
  return fnv1a(key.slice(0, 500), { size: 64 }).toString(36);
}

/** What fits and what is left, with no emoji cut in half. */
export function splitAt(text: string, max: number): [string, string] {
  const end = /[\udc00-\udfff]/.test(text.charAt(max)) ? max - 1 : max;

  return [text.slice(0, end).trimEnd(), text.slice(end)];
}

/** Turns `{ kg: 'kg, kilos' }` into a map from each name's key to `kg`. */
export function byName<Meaning extends string>(
  names: Partial<Record<Meaning, string>>
): Map<string, Meaning> {
  return new Map(
    (Object.entries(names) as [Meaning, string][]).flatMap(([meaning, list]) =>
      list.split(',').map(name => [keyOf(name), meaning] as const)
    )
  );
}
