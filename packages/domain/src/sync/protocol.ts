import { apiErrorSchema } from '@ironcue/domain/api';
import { LIMITS } from '@ironcue/domain/limits';
import { because } from '@ironcue/domain/problems';
import { z } from 'zod';

/** Loose on purpose: one bad change is rejected alone and never fails its batch. */
const changeSchema = z.object({
  resource: z.string(),
  id: z.string(),
  updatedAt: z.string(),
  data: z.unknown()
});

export const pushRequestSchema = z.object({
  changes: z
    .array(changeSchema)
    .max(LIMITS.pushChanges, because('too_many_changes'))
});

/** A record's fields beside its id and stamp, or `deleted: true`. */
const winnerSchema = z.looseObject({
  id: z.string(),
  updatedAt: z.string(),
  deleted: z.literal(true).optional()
});

const pushResultSchema = z.object({
  id: z.string(),
  status: z.enum(['applied', 'superseded', 'rejected']),
  record: winnerSchema.optional(),
  error: apiErrorSchema.optional()
});

/** Results are in the order of the request's changes. */
export const pushReplySchema = z.object({
  results: z.array(pushResultSchema),
  serverTime: z.iso.datetime()
});

const pulledChangeSchema = changeSchema.extend({
  /** On a set's tombstone: its session, where the server knows it. */
  parentId: z.string().optional()
});

/** A pull can leave heart-rate chunks out, or bring only them. Each way needs its own cursor. */
export const heartRatePullSchema = z
  .enum(['with', 'without', 'only'])
  .default('with');

export const pullReplySchema = z.object({
  changes: z.array(pulledChangeSchema),
  cursor: z.string(),
  /** Changes after a restore. A cursor from another epoch starts from the top. */
  epoch: z.string(),
  hasMore: z.boolean(),
  /** Asked `without` heart rate, of an account that has some. */
  heartRateLeftOut: z.literal(true).optional(),
  serverTime: z.iso.datetime()
});

export type HeartRatePull = z.output<typeof heartRatePullSchema>;
export type Change = z.output<typeof changeSchema>;
export type PulledChange = z.output<typeof pulledChangeSchema>;
export type PushResult = z.output<typeof pushResultSchema>;
export type PushReply = z.output<typeof pushReplySchema>;
export type PullReply = z.output<typeof pullReplySchema>;
