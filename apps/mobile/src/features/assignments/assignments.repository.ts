import type { DueSpan } from '@/features/assignments/agenda.repository';
import type { ServerQuery } from '@/providers/server-query';
import type { Api } from '@/services/api/api';
import { readAllPages } from '@/services/api/read-all-pages';
import {
  assignmentReplySchema,
  assignmentsReplySchema,
  type Assignment,
  type AssignRequest
} from '@ironcue/domain/coaching/assignment';
import { daysBetween } from '@ironcue/domain/dates';

export function clientScheduleQuery(
  userId: string,
  span: DueSpan
): ServerQuery<Assignment[]> {
  return {
    key: ['client', userId, 'assignments', span],
    read: api =>
      readAllPages(api, '/assignments', assignmentReplySchema, {
        ...span,
        userId
      })
  };
}

export async function sendAssignment(
  api: Api,
  body: AssignRequest
): Promise<void> {
  await api.request({
    method: 'POST',
    path: '/assignments',
    body,
    reply: assignmentsReplySchema
  });
}

export async function moveOne(
  api: Api,
  id: string,
  dueDate: string
): Promise<void> {
  await api.request({
    method: 'PATCH',
    path: `/assignments/${id}`,
    body: { dueDate },
    reply: assignmentReplySchema
  });
}

/** Counts from the server's date, so a retry after a lost reply shifts nothing twice. */
export async function shiftRestTo(
  api: Api,
  { id, userId, date }: Record<'id' | 'userId' | 'date', string>
): Promise<void> {
  const { dueDate } = await api.request({
    method: 'GET',
    path: `/assignments/${id}`,
    query: { userId },
    reply: assignmentReplySchema
  });
  const days = daysBetween(dueDate, date);

  if (days !== 0) {
    await api.request({
      method: 'PATCH',
      path: `/assignments/${id}/rest`,
      body: { days },
      reply: assignmentsReplySchema
    });
  }
}

export function cancelOne(api: Api, id: string): Promise<void> {
  return api.request({ method: 'DELETE', path: `/assignments/${id}` });
}

export function cancelRest(api: Api, id: string): Promise<void> {
  return api.request({ method: 'DELETE', path: `/assignments/${id}/rest` });
}
