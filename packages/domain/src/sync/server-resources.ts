import { assignmentSchema } from '@ironcue/domain/coaching/assignment';
import { commentSchema } from '@ironcue/domain/coaching/comment';
import { notificationSchema } from '@ironcue/domain/coaching/notification';
import type { z } from 'zod';

/** Records that only the server writes. Devices pull them and never push them. */
export const SERVER_RESOURCES = [
  'assignments',
  'comments',
  'notifications'
] as const;

export type ServerResource = (typeof SERVER_RESOURCES)[number];

export const SERVER_RESOURCE_SCHEMAS = {
  assignments: assignmentSchema,
  comments: commentSchema,
  notifications: notificationSchema
} satisfies Record<ServerResource, z.ZodType>;

export type ServerRecord<Name extends ServerResource> = z.output<
  (typeof SERVER_RESOURCE_SCHEMAS)[Name]
> & { id: string };
