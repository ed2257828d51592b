import { phraseOf } from '@ironcue/domain/catalogue/phrase';
import {
  EQUIPMENT_WORDS,
  SYNONYMS
} from '@ironcue/domain/import/names/vocabulary';
import type { Equipment } from '@ironcue/domain/records/exercise';

/** An exercise's name, taken apart into what is done and what it is done with. */
export interface NameParts {
  movement: string[];
  equipment: Equipment[];
}

const LONGEST_PHRASE = 3;

function byPhrase<Meaning extends string>(
  lists: Partial<Record<Meaning, string>>
): Map<string, Meaning> {
  return new Map(
    (Object.entries(lists) as [Meaning, string][]).flatMap(([meaning, list]) =>
      list
        .split(',')
        .map(text => [phraseOf(text).stems.join(' '), meaning] as const)
    )
  );
}

const equipmentByPhrase = byPhrase(EQUIPMENT_WORDS);
const synonymByPhrase = byPhrase(SYNONYMS);

/** A word that adds nothing beside the others, such as `flat` beside `bench`. */
function isImplied(word: string, words: string[]): boolean {
  const beside = (...others: string[]): boolean =>
    others.some(other => words.includes(other));

  return (
    (word === 'press' && beside('bench')) ||
    (word === 'flat' && beside('bench', 'chest', 'fly')) ||
    (word === 'chest' && beside('fly') && !beside('supported')) ||
    (word === 'tricep' && beside('pushdown', 'skullcrusher')) ||
    (word === 'bicep' && beside('curl'))
  );
}

export function partsOfName(name: string): NameParts {
  const { stems } = phraseOf(name.replaceAll('&', ' and '));
  const words: string[] = [];
  const equipment = new Set<Equipment>();

  for (let at = 0, size = 1; at < stems.length; at += size) {
    let phrase = '';

    // The longest known phrase wins: `smith machine` is no machine.
    for (size = Math.min(LONGEST_PHRASE, stems.length - at); ; size -= 1) {
      phrase = stems.slice(at, at + size).join(' ');

      if (
        size === 1 ||
        equipmentByPhrase.has(phrase) ||
        synonymByPhrase.has(phrase)
      ) {
        break;
      }
    }

    const kind = equipmentByPhrase.get(phrase);

    if (kind) {
      equipment.add(kind);
    } else {
      words.push(...(synonymByPhrase.get(phrase) ?? phrase).split(' '));
    }
  }

  return {
    movement: [...new Set(words)].filter(
      word => word !== '' && !isImplied(word, words)
    ),
    equipment: [...equipment]
  };
}
