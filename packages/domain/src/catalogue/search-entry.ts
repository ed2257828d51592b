import type { Phrase } from '@ironcue/domain/catalogue/phrase';
import { phraseOf } from '@ironcue/domain/catalogue/phrase';
import type { Exercise } from '@ironcue/domain/records/exercise';

/** An exercise's text, folded once and kept for later searches. */
export interface Entry {
  exercise: Exercise;
  name: Phrase;
  aliases: Phrase[];
  /** Its equipment and main muscle, which a name often leaves out. */
  implied: Phrase;
  /** What a typo can be corrected to. */
  vocabulary: string[];
}

// An edited exercise is a new object, so an entry cannot go stale.
const entries = new WeakMap<Exercise, Entry>();

export function entryOf(exercise: Exercise): Entry {
  let entry = entries.get(exercise);

  if (!entry) {
    entry = createEntry(exercise);
    entries.set(exercise, entry);
  }

  return entry;
}

function createEntry(exercise: Exercise): Entry {
  const name = phraseOf(exercise.name);
  const aliases = exercise.aliases.map(phraseOf);
  const implied = phraseOf(
    `${exercise.equipment} ${exercise.primaryMuscle}`.replace(/[A-Z]/g, ' $&')
  );
  const vocabulary = new Set(
    [name, implied, ...aliases].flatMap(({ words }) => words)
  );

  // Two-word names are often typed as one, and mistyped so: `pulup`.
  if (name.words.length === 2) {
    vocabulary.add(name.joined);
  }

  return { exercise, name, aliases, implied, vocabulary: [...vocabulary] };
}
