import { exerciseSchema } from '@ironcue/domain/records/exercise';
import { z } from 'zod';

/** A row of `exercises/<muscle>.json`. The file names the primary muscle. */
export const catalogueEntrySchema = exerciseSchema
  .pick({
    name: true,
    secondaryMuscles: true,
    equipment: true,
    tracking: true,
    aliases: true
  })
  // Logged sets refer to the id, so a released one never changes or goes away.
  .extend({ id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/) })
  .strict();

/** `instructions/<muscle>.json`: the steps by exercise id. */
export const catalogueStepsSchema = z.record(
  z.string(),
  z.array(z.string().min(1)).min(3).max(5)
);

export type CatalogueEntry = z.output<typeof catalogueEntrySchema>;
