import { phraseOf } from '@ironcue/domain/catalogue/phrase';
import {
  partsOfName,
  type NameParts
} from '@ironcue/domain/import/names/name-parts';
import type { Equipment, Exercise } from '@ironcue/domain/records/exercise';

interface Listing extends NameParts {
  exercise: Exercise;
}

function spellingOf(name: string): string {
  return phraseOf(name).stems.join('') || name;
}

// Order carries a direction only around `to`: high to low is not low to high.
function keyOf(movement: string[]): string {
  const target = movement.includes('to')
    ? movement[movement.indexOf('to') + 1]
    : '';

  return `${[...movement].sort().join(' ')}>${target}`;
}

function isOn(kind: Equipment, { equipment }: Exercise): boolean {
  return equipment === kind || (kind === 'machine' && equipment === 'cardio');
}

function append<Item>(
  lists: Map<string, Item[]>,
  key: string,
  item: Item
): void {
  const list = lists.get(key) ?? [];

  list.push(item);
  lists.set(key, list);
}

/** Finds exercises by a whole name or alias. Unlike search, it forgives no word. */
export class NameIndex {
  private readonly bySpelling = new Map<string, Exercise[]>();
  private readonly byMovement = new Map<string, Listing[]>();
  private readonly byWord = new Map<string, Listing[]>();

  add(exercise: Exercise): void {
    for (const name of [exercise.name, ...exercise.aliases]) {
      const listing = { ...partsOfName(name), exercise };

      append(this.bySpelling, spellingOf(name), exercise);
      append(this.byMovement, keyOf(listing.movement), listing);

      for (const word of listing.movement) {
        append(this.byWord, word, listing);
      }
    }
  }

  /** With the same words in the same order. */
  spelled(name: string): Exercise[] {
    return this.bySpelling.get(spellingOf(name)) ?? [];
  }

  /**
   * The one exercise with this movement on this equipment. With no equipment
   * named, the one that also goes by the bare movement.
   */
  meaning({ movement, equipment }: NameParts): Exercise[] {
    const found = (this.byMovement.get(keyOf(movement)) ?? []).filter(
      listing =>
        equipment.length === 0
          ? listing.equipment.length === 0
          : equipment.every(kind => isOn(kind, listing.exercise))
    );
    const exercises = new Set(found.map(({ exercise }) => exercise));

    return exercises.size === 1 && movement.length > 0 ? [...exercises] : [];
  }

  /** Those that share words with a movement, the most alike first. */
  resembling(movement: string[]): Exercise[] {
    const likeness = (listing: Listing): number =>
      listing.movement.filter(word => movement.includes(word)).length ** 2 /
      listing.movement.length;

    // On a tie the last word decides, since it tends to name the movement.
    return [...movement]
      .reverse()
      .flatMap(word => this.byWord.get(word) ?? [])
      .map(listing => ({ listing, score: likeness(listing) }))
      .sort((a, b) => b.score - a.score)
      .map(({ listing }) => listing.exercise);
  }
}
