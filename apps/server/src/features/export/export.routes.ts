import { userSchema } from '@ironcue/domain/accounts/user';
import {
  ACCOUNT_LISTS,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  TRAINING_LISTS
} from '@ironcue/domain/export/backup-format';
import { idSchema, instantSchema } from '@ironcue/domain/fields';
import { RESOURCE_SCHEMAS } from '@ironcue/domain/sync/resources';
import type { Context } from '@server/context';
import { exportAccount } from '@server/features/export/export.service';
import { route, type Route } from '@server/lib/route';
import { z } from 'zod';

/** Describes the text of the stream that the route replies with. */
const documentSchema: z.ZodType = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: instantSchema,
  user: userSchema,
  ...Object.fromEntries(
    Object.entries(TRAINING_LISTS).map(([list, resource]) => [
      list,
      z
        .array(z.object({ id: idSchema, ...RESOURCE_SCHEMAS[resource].shape }))
        .optional()
    ])
  ),
  ...Object.fromEntries(
    ACCOUNT_LISTS.map(list => [list, z.array(z.looseObject({}))])
  )
});

export function exportRoutes(context: Context): Route[] {
  return [
    route(
      {
        method: 'get',
        path: '/users/me/export',
        summary: 'Export everything that you own',
        query: z.object({ only: z.literal('account').optional() }),
        reply: documentSchema
      },
      ({ caller, query }) => exportAccount(context, caller.userId, query.only)
    )
  ];
}
