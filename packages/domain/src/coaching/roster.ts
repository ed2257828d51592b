import { percentDone } from '@ironcue/domain/coaching/adherence';
import type { Client } from '@ironcue/domain/coaching/client';
import { findByWords } from '@ironcue/domain/names';

/** Over all their workouts, so that a client with one counts for less than one with twelve. */
export function overallAdherence(
  clients: Pick<Client, 'done' | 'missed'>[]
): number | null {
  return percentDone(
    clients.reduce((sum, { done }) => sum + done, 0),
    clients.reduce((sum, { done, missed }) => sum + done + missed, 0)
  );
}

/** By display name or username, whatever the case, accents and word order. */
export function searchClients<
  Person extends Pick<Client, 'displayName' | 'username'>
>(clients: Person[], query: string): Person[] {
  return findByWords(
    clients,
    query,
    ({ displayName, username }) => `${displayName} ${username ?? ''}`
  );
}
