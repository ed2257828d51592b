import {
  assignmentReplySchema,
  assignmentsReplySchema,
  assignmentUpdateSchema,
  assignRequestSchema,
  editedSourceSchema,
  moveRequestSchema,
  shiftRequestSchema
} from '@ironcue/domain/coaching/assignment';
import type { Context } from '@server/context';
import { assign } from '@server/features/assignments/assign.service';
import {
  cancelAssignment,
  cancelRest,
  moveAssignment,
  shiftRest
} from '@server/features/assignments/reschedule.service';
import { updateAssignments } from '@server/features/assignments/update.service';
import { idParamsSchema as params } from '@server/features/records/records.schemas';
import { route, type Route } from '@server/lib/route';

export function assignmentRoutes(context: Context): Route[] {
  return [
    route(
      {
        method: 'post',
        path: '/assignments',
        summary: 'Assign a workout or a programme',
        body: assignRequestSchema,
        reply: assignmentsReplySchema
      },
      ({ caller, body }) => assign(context, caller.userId, body)
    ),
    route(
      {
        method: 'patch',
        path: '/assignments/:id',
        summary: 'Move one workout',
        params,
        body: moveRequestSchema,
        reply: assignmentReplySchema
      },
      ({ caller, params: { id }, body }) =>
        moveAssignment(context, caller.userId, id, body.dueDate)
    ),
    route(
      {
        method: 'delete',
        path: '/assignments/:id',
        summary: 'Cancel one workout',
        params
      },
      ({ caller, params: { id } }) =>
        cancelAssignment(context, caller.userId, id)
    ),
    route(
      {
        method: 'patch',
        path: '/assignments/:id/rest',
        summary: 'Shift a programme from this workout on',
        params,
        body: shiftRequestSchema,
        reply: assignmentsReplySchema
      },
      ({ caller, params: { id }, body }) =>
        shiftRest(context, caller.userId, id, body.days)
    ),
    route(
      {
        method: 'delete',
        path: '/assignments/:id/rest',
        summary: 'Cancel a programme from this workout on',
        params
      },
      ({ caller, params: { id } }) => cancelRest(context, caller.userId, id)
    ),
    route(
      {
        method: 'get',
        path: '/assignment-updates',
        summary:
          'Count what an edit would change in assignments not yet started',
        query: editedSourceSchema,
        reply: assignmentUpdateSchema
      },
      ({ caller, query }) =>
        updateAssignments(context, caller.userId, query, 'count')
    ),
    route(
      {
        method: 'post',
        path: '/assignment-updates',
        summary: 'Apply an edit to assignments not yet started',
        body: editedSourceSchema,
        reply: assignmentUpdateSchema
      },
      ({ caller, body }) =>
        updateAssignments(context, caller.userId, body, 'apply')
    )
  ];
}
