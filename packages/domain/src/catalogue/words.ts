// Only these marks go: in other scripts a combining mark makes another letter.
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['‘’]/g;
// Spaces and punctuation. The rest is kept, so any script and emoji can be found.
const GAPS = /[\s!-/:-@[-`{-~\u2000-\u206f\u3001\u3002\u30fb]+/;

/** The words of a name or query, without case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .split(GAPS)
    .filter(word => word !== '');
}
