import { orderSchema, text } from '@ironcue/domain/fields';
import { LIMITS } from '@ironcue/domain/limits';
import { because } from '@ironcue/domain/problems';
import { slotSchema, targetsSchema } from '@ironcue/domain/records/plan';
import { z } from 'zod';

export const templateItemSchema = targetsSchema.safeExtend({
  ...slotSchema.shape,
  order: orderSchema
});

export const templateSchema = z.object({
  name: text(LIMITS.templateName, 'template_name').min(
    1,
    because('template_name')
  ),
  items: z
    .array(templateItemSchema)
    .max(LIMITS.templateExercises, because('template_exercises'))
});

export type TemplateItem = z.output<typeof templateItemSchema>;
export type TemplateData = z.output<typeof templateSchema>;
export type Template = TemplateData & { id: string };
