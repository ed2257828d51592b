import { expandPlan } from '@ironcue/domain/ai-build/expand';
import {
  BUILD_DEADLINE_MS,
  type BuildRequest,
  type BuiltProgramme
} from '@ironcue/domain/ai-build/request';
import { weekPlanSchema } from '@ironcue/domain/ai-build/week-plan';
import { Refusal } from '@ironcue/domain/problems';
import type { Context } from '@server/context';
import { spend } from '@server/features/rate-limits/rate-limits.service';
import { randomUUID } from 'node:crypto';

export async function buildProgramme(
  context: Context,
  userId: string,
  request: BuildRequest,
  waiting: AbortSignal
): Promise<BuiltProgramme> {
  const { model, logger } = context;

  if (!model) {
    throw new Refusal('no_model');
  }

  await spend(context, [{ name: 'ai-build', of: [userId], perHour: 30 }]);

  const deadline = AbortSignal.timeout(BUILD_DEADLINE_MS);
  const plan = await model
    .planWeek(request, AbortSignal.any([deadline, waiting]))
    .then(reply => weekPlanSchema(request).parse(reply))
    .catch((err: unknown) => {
      if (!waiting.aborted) {
        logger.warn({ err }, 'the model built no programme');
      }

      throw new Refusal(deadline.aborted ? 'model_timeout' : 'bad_programme');
    });

  return expandPlan(plan, request.weeks, randomUUID);
}
