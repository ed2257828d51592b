import type { Api } from '@/services/api/api';
import { readCursor, writeCursor } from '@server/lib/cursor';
import { digest } from '@server/lib/digest';
import type { Client } from 'pg';
import { z } from 'zod';

/** Servers that are wrong on purpose, to show that the simulation notices. */
export const SABOTAGES = {
  /** Off by one: a device misses the first change after each pull. */
  cursor: (server: Api): Api => ({
    async request(request) {
      const reply = await server.request(request);

      if (request.path !== '/sync/pull') {
        return reply;
      }

      const [epoch, revision] = readCursor(reply.cursor, z.any());

      return { ...reply, cursor: writeCursor([epoch, revision + 1]) };
    }
  }),

  /**
   * The last version of a set to arrive wins, however old. All devices still
   * agree with the server, so only the oracle can tell.
   */
  conflicts: (server: Api, db: Client): Api => ({
    async request(request) {
      const arriving = (request.body?.changes ?? []).filter(
        ({ resource, updatedAt }) =>
          resource === 'sets' &&
          Date.parse(updatedAt) <= request.query.simulatedNow
      );

      await db.query(
        `update sets set updated_at = '2000-01-01' where id = any($1)
           and user_id = (select user_id from sign_ins where token_hash = $2)`,
        [arriving.map(({ id }) => id), digest(request.token)]
      );

      return server.request(request);
    }
  })
};

export type Sabotage = keyof typeof SABOTAGES;
