import { isOf, partsOf, workoutOf } from '@/db/bundle';
import type { Revision } from '@/db/draft';
import { LOCAL_KEYS } from '@/db/local-values';
import type { Follower } from '@/db/records';
import type { LocalValue } from '@/db/store.types';
import type { Values } from '@/db/values';
import { tickedSets } from '@ironcue/domain/lifecycle/finish';
import { z } from 'zod';

/** Sessions that had ticked sets here when another device's Discard arrived. */
export const DISCARDED_ELSEWHERE: LocalValue<string[]> = {
  key: 'discarded-elsewhere',
  schema: z.array(z.string()),
  initial: []
};

const KEY = LOCAL_KEYS + DISCARDED_ELSEWHERE.key;

function hidesTickedSets({ before, after }: Revision): boolean {
  const fromServer = after.some(
    entry =>
      isOf(entry, 'sessions') &&
      entry.data?.state === 'discarded' &&
      !entry.unsent
  );
  const held = fromServer ? workoutOf(before) : null;

  return (
    held !== null && held.session.state !== 'discarded' && tickedSets(held) > 0
  );
}

/** The other device may not have known of those sets, so the user is asked about them. */
export function noteDiscardsFromElsewhere(values: Values): Follower {
  return {
    async prepare(revisions) {
      const ids = revisions
        .filter(hidesTickedSets)
        .map(({ key }) => partsOf(key)[1]);

      if (ids.length > 0) {
        const noted = (await values.read<string[]>(KEY)) ?? [];

        await values.write(KEY, [...new Set([...noted, ...ids])]);
      }
    },
    async follow(revisions, topics) {
      if (revisions.some(hidesTickedSets)) {
        topics.add(`local:${DISCARDED_ELSEWHERE.key}`);
      }
    }
  };
}
