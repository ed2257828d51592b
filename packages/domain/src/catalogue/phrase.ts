import { stemOf, wordsOf } from '@ironcue/domain/catalogue/words';

/** A name, alias or query, ready to compare. */
export interface Phrase {
  words: string[];
  stems: string[];
  /** The words with no gaps, so that `pullup` meets `pull up`. */
  joined: string;
  /** The stems in a fixed order, so that `press bench` meets `bench press`. */
  unordered: string;
}

export function phraseOf(text: string): Phrase {
  const words = wordsOf(text);
  const stems = words.map(stemOf);

  return {
    words,
    stems,
    joined: words.join(''),
    unordered: [...stems].sort().join(' ')
  };
}

export function isSamePhrase(a: Phrase, b: Phrase): boolean {
  return a.joined === b.joined || a.unordered === b.unordered;
}
