import type { Query } from '@ironcue/domain/catalogue/fit';
import {
  FIT,
  muscleFit,
  nameOrAliasFit,
  phraseFit
} from '@ironcue/domain/catalogue/fit';
import { musclesNamed } from '@ironcue/domain/catalogue/muscle-names';
import type { Phrase } from '@ironcue/domain/catalogue/phrase';
import { isSamePhrase, phraseOf } from '@ironcue/domain/catalogue/phrase';
import type { Entry } from '@ironcue/domain/catalogue/search-entry';
import { entryOf } from '@ironcue/domain/catalogue/search-entry';
import { correctionsOf } from '@ironcue/domain/catalogue/typos';
import { stemOf } from '@ironcue/domain/catalogue/words';
import type { Exercise } from '@ironcue/domain/records/exercise';

export interface Match {
  exercise: Exercise;
  /** A value of `FIT`. */
  fit: number;
  /** A value of `FIT`: exact for an alias word for word, clear for one reworded. */
  aliasFit: number;
}

// Correcting is the slow step, and more words than this are pasted text.
const MAX_CORRECTED_WORDS = 8;

/** Tries names, then aliases and other word forms, then typos. */
export function findMatches(
  exercises: readonly Exercise[],
  text: string
): Match[] {
  const entries = exercises.map(entryOf);
  const phrase = phraseOf(text);
  const muscles = musclesNamed(phrase.words);
  const byName = matchesOf(
    entries,
    spell(phrase, () => []),
    (entry, query) =>
      Math.max(
        phraseFit(query, entry.name, entry),
        muscleFit(entry.exercise, muscles)
      )
  );

  if (byName.some(({ fit }) => fit >= FIT.clear)) {
    return byName;
  }

  const reworded = matchesOf(
    entries,
    spell(phrase, stem => [stem]),
    nameOrAliasFit
  );

  if (reworded.length > 0 || phrase.words.length > MAX_CORRECTED_WORDS) {
    return reworded;
  }

  const known = knownWords(entries);

  return matchesOf(
    entries,
    spell(phrase, stem => [stem, ...correctionsOf(stem, known)]),
    nameOrAliasFit
  );
}

function spell(phrase: Phrase, others: (stem: string) => string[]): Query {
  return {
    ...phrase,
    terms: phrase.words.map(word => ({
      spellings: [...new Set([word, ...others(stemOf(word))])],
      muscles: musclesNamed([word])
    }))
  };
}

function matchesOf(
  entries: Entry[],
  query: Query,
  fitFor: (entry: Entry, query: Query) => number
): Match[] {
  const matches: Match[] = [];

  for (const entry of entries) {
    const fit = fitFor(entry, query);

    if (fit > FIT.none) {
      matches.push({
        exercise: entry.exercise,
        fit,
        aliasFit: wholeAliasFit(entry, query)
      });
    }
  }

  return matches;
}

// Word order breaks a tie: `low to high` is not `high to low`.
function wholeAliasFit({ aliases }: Entry, query: Query): number {
  if (aliases.some(({ joined }) => joined === query.joined)) {
    return FIT.exact;
  }

  return aliases.some(alias => isSamePhrase(alias, query))
    ? FIT.clear
    : FIT.none;
}

function knownWords(entries: Entry[]): string[] {
  const known = new Set<string>();

  for (const { vocabulary } of entries) {
    vocabulary.forEach(word => known.add(word));
  }

  return [...known];
}
