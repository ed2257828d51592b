import {
  dateSchema,
  idSchema,
  instantSchema,
  wholeBetween
} from '@ironcue/domain/fields';
import { LIMITS } from '@ironcue/domain/limits';
import { because } from '@ironcue/domain/problems';
import type { SessionData } from '@ironcue/domain/records/session';
import { templateSchema } from '@ironcue/domain/records/template';
import { z } from 'zod';

export const ASSIGNMENT_STATUSES = ['pending', 'done', 'missed'] as const;

/** Where a workout stands in its programme. */
const placeSchema = z.object({
  name: z.string(),
  week: z.int(),
  weeks: z.int(),
  day: z.int(),
  loadPercent: z.number(),
  deload: z.boolean()
});

export const assignmentSchema = z.object({
  /** Null for what users assigned to themselves. */
  trainerId: idSchema.nullable(),
  /** These two name records of whoever assigned it. */
  templateId: idSchema,
  programmeId: idSchema.nullable(),
  dueDate: dateSchema,
  startDate: dateSchema.nullable(),
  status: z.enum(ASSIGNMENT_STATUSES),
  /** Its own copy, with the load applied and the client's own exercise ids. */
  workout: templateSchema,
  programme: placeSchema.nullable(),
  /** The same for a client's workouts from one start of one programme. */
  runId: idSchema.nullable(),
  /** The session that completed it. */
  sessionId: idSchema.nullable()
});

export const assignmentReplySchema = assignmentSchema.extend({
  id: idSchema,
  clientId: idSchema,
  updatedAt: instantSchema
});

export const assignmentsReplySchema = z.object({
  items: z.array(assignmentReplySchema)
});

/** The caller's own id starts a workout or programme for themselves. */
const clientIdsSchema = z
  .array(idSchema)
  .min(1, because('clients_range'))
  .max(LIMITS.assignClients, because('clients_range'));

export const assignRequestSchema = z.union([
  z.object({
    clientIds: clientIdsSchema,
    templateId: idSchema,
    dueDate: dateSchema
  }),
  z.object({
    clientIds: clientIdsSchema,
    programmeId: idSchema,
    startDate: dateSchema
  })
]);

export const moveRequestSchema = z.object({ dueDate: dateSchema });

export const shiftRequestSchema = z.object({
  days: wholeBetween(
    { min: -LIMITS.shiftDays, max: LIMITS.shiftDays },
    'shift_range'
  )
});

export const editedSourceSchema = z
  .object({ templateId: idSchema.optional(), programmeId: idSchema.optional() })
  .refine(({ templateId, programmeId }) => !templateId !== !programmeId, {
    path: ['templateId'],
    ...because('one_source')
  });

/** What an edit means for assignments not yet started, and for how many people. */
export const assignmentUpdateSchema = z.object({
  changed: z.int(),
  added: z.int(),
  removed: z.int(),
  clients: z.int()
});

export type AssignmentData = z.output<typeof assignmentSchema>;
export type Assignment = AssignmentData & { id: string };
export type AssignmentReply = z.output<typeof assignmentReplySchema>;
export type AssignRequest = z.output<typeof assignRequestSchema>;
export type EditedSource = z.output<typeof editedSourceSchema>;
export type AssignmentUpdate = z.output<typeof assignmentUpdateSchema>;

/** Only a workout that its owner logged and finished completes an assignment or is reported. */
export function isOwnFinish({
  state,
  origin,
  autoClosed
}: SessionData): boolean {
  return state === 'finished' && origin === 'logged' && !autoClosed;
}

/** Whether its owner may move or cancel it: not while the trainer who gave it is theirs. */
export function isOwnToChange(
  { trainerId }: Pick<AssignmentData, 'trainerId'>,
  owner: { trainerId: string | null }
): boolean {
  return trainerId === null || trainerId !== owner.trainerId;
}

/** A missed workout gets another chance if its new day is not over. */
export function movedTo(
  assignment: Assignment,
  dueDate: string,
  today: string
): Assignment {
  const reopens = assignment.status === 'missed' && dueDate >= today;

  return {
    ...assignment,
    dueDate,
    status: reopens ? 'pending' : assignment.status
  };
}
