import { pageOf, pageQuerySchema } from '@ironcue/domain/api';
import {
  clientDetailSchema,
  clientSchema
} from '@ironcue/domain/coaching/client';
import {
  performanceSchema,
  reviewedWorkoutSchema,
  standingSchema
} from '@ironcue/domain/coaching/client-training';
import { dateSchema, idSchema } from '@ironcue/domain/fields';
import { workoutSchema } from '@ironcue/domain/training/workout-schema';
import type { Context } from '@server/context';
import {
  readableClient,
  requireTrainer
} from '@server/features/access/access.service';
import { listStandings } from '@server/features/bests/bests.service';
import {
  listPerformances,
  listWorkouts,
  readWorkout
} from '@server/features/clients/client-training.service';
import {
  listClients,
  readClient
} from '@server/features/clients/clients.service';
import { idParamsSchema } from '@server/features/records/records.schemas';
import { fullPageQuerySchema, slicePage } from '@server/lib/cursor';
import { route, type Route } from '@server/lib/route';

export function clientRoutes(context: Context): Route[] {
  const ofClient = { method: 'get', params: idParamsSchema } as const;

  return [
    route(
      {
        method: 'get',
        path: '/clients',
        summary: 'List your clients, those who need attention first',
        query: fullPageQuerySchema,
        reply: pageOf(clientSchema)
      },
      async ({ caller, query }) => {
        await requireTrainer(context, caller.userId);

        return slicePage(await listClients(context, caller.userId), query);
      }
    ),
    route(
      {
        ...ofClient,
        path: '/clients/:id',
        summary: 'One client, with their custom exercises',
        reply: clientDetailSchema
      },
      async ({ caller, params }) =>
        readClient(context, await readableClient(context, caller, params.id))
    ),
    route(
      {
        ...ofClient,
        path: '/clients/:id/workouts',
        summary: 'List a client’s finished workouts with their sets',
        query: pageQuerySchema.extend({
          from: dateSchema.optional(),
          to: dateSchema.optional()
        }),
        reply: pageOf(workoutSchema)
      },
      async ({ caller, params, query }) =>
        listWorkouts(
          context,
          await readableClient(context, caller, params.id),
          query
        )
    ),
    route(
      {
        method: 'get',
        path: '/clients/:id/workouts/:sessionId',
        summary: 'One workout of a client, with the records that it broke',
        params: idParamsSchema.extend({ sessionId: idSchema }),
        reply: reviewedWorkoutSchema
      },
      async ({ caller, params }) =>
        readWorkout(
          context,
          await readableClient(context, caller, params.id),
          params.sessionId
        )
    ),
    route(
      {
        ...ofClient,
        path: '/clients/:id/standings',
        summary: 'A client’s bests and session counts, for every exercise',
        reply: pageOf(standingSchema)
      },
      async ({ caller, params }) => ({
        items: await listStandings(
          context,
          await readableClient(context, caller, params.id)
        ),
        nextCursor: null
      })
    ),
    route(
      {
        method: 'get',
        path: '/clients/:id/performances/:exerciseId',
        summary: 'A client’s whole trend in one exercise',
        params: idParamsSchema.extend({ exerciseId: idSchema }),
        reply: pageOf(performanceSchema)
      },
      async ({ caller, params }) => ({
        items: await listPerformances(
          context,
          await readableClient(context, caller, params.id),
          params.exerciseId
        ),
        nextCursor: null
      })
    )
  ];
}
