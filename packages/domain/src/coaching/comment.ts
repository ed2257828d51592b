import { idSchema, instantSchema, noteSchema } from '@ironcue/domain/fields';
import { because } from '@ironcue/domain/problems';
import { z } from 'zod';

/** It belongs to the session's owner, whoever wrote it. */
export const commentSchema = z.object({
  sessionId: idSchema,
  authorId: idSchema,
  authorName: z.string(),
  /** The owner's trainer at the time. No other trainer reads it. */
  trainerId: idSchema.nullable(),
  text: z.string(),
  createdAt: instantSchema
});

export const commentReplySchema = commentSchema.extend({
  id: idSchema,
  userId: idSchema,
  updatedAt: instantSchema
});

export const commentRequestSchema = z.object({
  text: noteSchema.min(1, because('required')),
  /** Sending again with the same key makes no second comment. */
  key: idSchema.optional()
});

export type CommentData = z.output<typeof commentSchema>;
export type Comment = CommentData & { id: string };
export type CommentReply = z.output<typeof commentReplySchema>;
export type CommentRequest = z.output<typeof commentRequestSchema>;
