import { heartRateChunkSchema } from '@ironcue/domain/heart-rate/chunk';
import { bodyStatSchema } from '@ironcue/domain/records/body-stat';
import { exerciseSchema } from '@ironcue/domain/records/exercise';
import { programmeSchema } from '@ironcue/domain/records/programme';
import { sessionSchema } from '@ironcue/domain/records/session';
import { setSchema } from '@ironcue/domain/records/set-entry';
import { templateSchema } from '@ironcue/domain/records/template';
import type { z } from 'zod';

/** Records written on the device, parents before children. */
export const RESOURCES = [
  'exercises',
  'templates',
  'programmes',
  'sessions',
  'sets',
  'body-stats',
  'heart-rate-chunks'
] as const;

export type Resource = (typeof RESOURCES)[number];

export const RESOURCE_SCHEMAS = {
  exercises: exerciseSchema,
  templates: templateSchema,
  programmes: programmeSchema,
  sessions: sessionSchema,
  sets: setSchema,
  'body-stats': bodyStatSchema,
  'heart-rate-chunks': heartRateChunkSchema
} satisfies Record<Resource, z.ZodType>;

export type DataOf<Name extends Resource> = z.output<
  (typeof RESOURCE_SCHEMAS)[Name]
>;

/** One state of a record. Null data is a tombstone. */
export interface Version<Data> {
  updatedAt: string;
  data: Data | null;
}
