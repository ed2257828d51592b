import { text, wholeBetween } from '@ironcue/domain/fields';
import { LIMITS } from '@ironcue/domain/limits';
import { because } from '@ironcue/domain/problems';
import { programmeDraftSchema } from '@ironcue/domain/programmes/draft';
import { EQUIPMENT } from '@ironcue/domain/records/exercise';
import { programmeSchema } from '@ironcue/domain/records/programme';
import { z } from 'zod';

export const BUILD_DEADLINE_MS = 30_000;

/** All that a model learns about the user. */
export const buildRequestSchema = z.object({
  goal: text(LIMITS.aiGoal, 'goal_length').min(1, because('goal_length')),
  days: wholeBetween({ min: 1, max: 7 }, 'days_range'),
  weeks: wholeBetween({ min: 1, max: LIMITS.aiWeeks }, 'ai_weeks_range'),
  equipment: z
    .array(z.enum(EQUIPMENT))
    .max(EQUIPMENT.length)
    .min(1, because('equipment_required'))
    .overwrite(chosen => EQUIPMENT.filter(kind => chosen.includes(kind)))
});

/** A programme and the templates that its days name, none of them stored. */
export const builtProgrammeSchema = programmeSchema.safeExtend({
  templates: programmeDraftSchema.shape.templates
});

export type BuildRequest = z.output<typeof buildRequestSchema>;
export type BuiltProgramme = z.output<typeof builtProgrammeSchema>;
