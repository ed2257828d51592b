import type { Phrase } from '@ironcue/domain/catalogue/phrase';
import { isSamePhrase } from '@ironcue/domain/catalogue/phrase';
import type { Entry } from '@ironcue/domain/catalogue/search-entry';
import type { Exercise, Muscle } from '@ironcue/domain/records/exercise';

/** How well a query suits an exercise. `weak` may be an accident: `chin` in `machine`. */
export const FIT = { none: 0, weak: 1, clear: 2, exact: 3 } as const;

/** A typed word. */
interface Term {
  spellings: string[];
  /** The muscles that it names: `ham` in `ham curl`. */
  muscles: Muscle[];
}

export interface Query extends Phrase {
  terms: Term[];
}

export function nameOrAliasFit(entry: Entry, query: Query): number {
  let best = phraseFit(query, entry.name, entry);

  for (const alias of [...entry.aliases, entry.implied]) {
    const fit = phraseFit(query, alias, entry);

    // Part of an alias says less than part of a name.
    best = Math.max(best, fit === FIT.clear ? FIT.weak : fit);
  }

  return best;
}

/** Every term must be in the phrase or implied, and one at least in the phrase. */
export function phraseFit(
  query: Query,
  phrase: Phrase,
  { exercise, implied }: Entry
): number {
  let worst: number = FIT.clear;
  let isInPhrase = false;

  for (const { spellings, muscles } of query.terms) {
    let best: number = muscles.includes(exercise.primaryMuscle)
      ? FIT.clear
      : FIT.none;

    for (const spelling of spellings) {
      const fit = wordFit(spelling, phrase);
      // Four letters, so that `bar` does not imply every barbell lift.
      const isImplied =
        spelling.length >= 4 && wordFit(spelling, implied) === FIT.clear;

      isInPhrase ||= fit > FIT.none;
      best = Math.max(best, isImplied ? FIT.clear : fit);
    }

    if (best === FIT.none) {
      return FIT.none;
    }

    worst = Math.min(worst, best);
  }

  if (!isInPhrase) {
    return FIT.none;
  }

  return isSamePhrase(phrase, query) ? FIT.exact : worst;
}

export function muscleFit(
  { primaryMuscle, secondaryMuscles }: Exercise,
  muscles: Muscle[]
): number {
  if (muscles.includes(primaryMuscle)) {
    return FIT.clear;
  }

  return muscles.some(muscle => secondaryMuscles.includes(muscle))
    ? FIT.weak
    : FIT.none;
}

function wordFit(typed: string, { words, joined }: Phrase): number {
  if (!joined.includes(typed)) {
    return FIT.none;
  }

  if (words.some(word => word.startsWith(typed))) {
    return FIT.clear;
  }

  let length = 0;
  const gaps = [0, ...words.map(word => (length += word.length))];
  // Letters cross a gap only from a word's start: `rdl` is not in `forward lunge`.
  const start = gaps.find(gap => joined.startsWith(typed, gap));

  if (start !== undefined) {
    return gaps.includes(start + typed.length) ? FIT.clear : FIT.weak;
  }

  return words.some(word => word.includes(typed)) ? FIT.weak : FIT.none;
}
