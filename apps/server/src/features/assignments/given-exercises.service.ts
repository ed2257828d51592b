import {
  exerciseSchema,
  type Exercise
} from '@ironcue/domain/records/exercise';
import { findExerciseKeys } from '@server/features/assignments/sources.repository';
import type { ServerWrite } from '@server/features/sync/sync.types';
import { digest } from '@server/lib/digest';

/** The id under which clients hold a trainer's exercise. A built-in one keeps its own. */
export function givenIdOf({ id, ownerId }: Exercise): string {
  return ownerId ? digest(`${ownerId} ${id}`) : id;
}

/** Makes each of a trainer's custom exercises the clients' own, unless they have it from before. */
export async function giveExercises(
  write: ServerWrite,
  clientIds: string[],
  exercises: Exercise[]
): Promise<void> {
  const copies = exercises
    .filter(({ ownerId }) => ownerId)
    .map(exercise => ({
      ...exerciseSchema.parse(exercise),
      id: givenIdOf(exercise),
      archived: false
    }));
  const keys = await findExerciseKeys(
    write.tx,
    clientIds,
    copies.map(({ id }) => id)
  );
  const held = new Set(keys.map(({ userId, id }) => userId + id));

  for (const clientId of clientIds) {
    for (const copy of copies.filter(({ id }) => !held.has(clientId + id))) {
      write.put('exercises', clientId, copy);
    }
  }
}
