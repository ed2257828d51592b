import { pageOf, pageQuerySchema } from '@ironcue/domain/api';
import { idSchema, instantSchema, nameSchema } from '@ironcue/domain/fields';
import {
  EQUIPMENT,
  exerciseSchema,
  MUSCLES
} from '@ironcue/domain/records/exercise';
import type { Context } from '@server/context';
import {
  ownerQuerySchema,
  readableScope
} from '@server/features/access/access.service';
import {
  getExercise,
  listExercises
} from '@server/features/exercises/exercises.service';
import { idParamsSchema } from '@server/features/records/records.schemas';
import { route, type Route } from '@server/lib/route';
import { z } from 'zod';

const searchQuerySchema = pageQuerySchema.extend({
  ...ownerQuerySchema.shape,
  q: nameSchema.optional(),
  muscle: z.enum(MUSCLES).optional(),
  equipment: z.enum(EQUIPMENT).optional()
});

/** A built-in exercise has no owner and no stamp. */
const exerciseReplySchema = exerciseSchema.extend({
  id: idSchema,
  ownerId: z.uuid().nullable(),
  updatedAt: instantSchema.optional()
});

export function exerciseRoutes(context: Context): Route[] {
  return [
    route(
      {
        method: 'get',
        path: '/exercises',
        summary: 'Search the built-in exercises and your own',
        query: searchQuerySchema,
        reply: pageOf(exerciseReplySchema)
      },
      async ({ caller, query }) =>
        listExercises(context, await readableScope(context, caller, query), {
          ...query,
          query: query.q
        })
    ),
    route(
      {
        method: 'get',
        path: '/exercises/:id',
        summary: 'Read one exercise, built-in or your own',
        params: idParamsSchema,
        query: ownerQuerySchema,
        reply: exerciseReplySchema
      },
      async ({ caller, params, query }) =>
        getExercise(
          context,
          await readableScope(context, caller, query),
          params.id
        )
    )
  ];
}
