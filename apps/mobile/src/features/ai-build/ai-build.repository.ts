import type { Api } from '@/services/api/api';
import {
  BUILD_DEADLINE_MS,
  builtProgrammeSchema,
  type BuildRequest
} from '@ironcue/domain/ai-build/request';
import {
  programmeDraftOf,
  type ProgrammeDraft
} from '@ironcue/domain/programmes/draft';

/** Lets a draft made just before the server's deadline arrive. */
const TRAVEL_MS = 1000;

export async function requestDraft(
  api: Api,
  body: BuildRequest,
  signal: AbortSignal
): Promise<ProgrammeDraft> {
  const built = await api.request({
    method: 'POST',
    path: '/programmes/ai',
    body,
    signal,
    timeoutMs: BUILD_DEADLINE_MS + TRAVEL_MS,
    reply: builtProgrammeSchema
  });

  return { ...programmeDraftOf(built), templates: built.templates };
}
