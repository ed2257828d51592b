import { distance } from 'fastest-levenshtein';

/** The known words that `typed` may be a slip for; none if it starts one. */
export function correctionsOf(typed: string, known: string[]): string[] {
  return known.some(word => word.startsWith(typed))
    ? []
    : known.filter(word => isSlipFor(typed, word));
}

function isSlipFor(typed: string, word: string): boolean {
  const isShort = typed.length < 5;
  // A longer word may still be unfinished: `dumbel` is on its way to `dumbbell`.
  const meant = isShort ? word : word.slice(0, typed.length + 1);

  // A short word with another first letter is another word: `warm` is not `arm`.
  if (
    Math.abs(meant.length - typed.length) > allowedEdits(typed) ||
    (isShort && typed[0] !== word[0])
  ) {
    return false;
  }

  const edits = distance(typed, meant);

  // Two swapped letters are one slip of the thumb but count as two edits.
  return (
    edits <= allowedEdits(typed) ||
    (edits === 2 && lettersOf(typed) === lettersOf(meant))
  );
}

function allowedEdits({ length }: string): number {
  return Math.min(2, Math.floor(length / 4));
}

function lettersOf(word: string): string {
  return [...word].sort().join('');
}
