// Only these marks go: in other scripts a combining mark makes another letter.
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['‘’]/g;
// Spaces and punctuation. The rest is kept, so any script and emoji can be found.
const GAPS = /[\s!-/:-@[-`{-~\u2000-\u206f\u3001\u3002\u30fb]+/;

const SPELLINGS = new Map([
  ['db', 'dumbbell'],
  ['bb', 'barbell'],
  ['kb', 'kettlebell'],
  ['bw', 'bodyweight'],
  ['banded', 'band'],
  ['1', 'single'],
  ['one', 'single'],
  ['flye', 'fly'],
  ['calve', 'calf']
]);

/** The words of a name or query, without case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .split(GAPS)
    .filter(word => word !== '');
}

/** One form for a word's plural and short forms: `dbs` gives `dumbbell`. */
export function stemOf(word: string): string {
  const singular = word
    .replace(/(..)ies$/, '$1y')
    .replace(/(ss|ch|sh|x)es$/, '$1')
    .replace(/(.[^s])s$/, '$1');

  return SPELLINGS.get(singular) ?? singular;
}
