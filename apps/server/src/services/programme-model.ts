import type { BuildRequest } from '@ironcue/domain/ai-build/request';

export interface ProgrammeModel {
  /** The model's week plan, not yet checked. Rejects once `signal` aborts. */
  planWeek(request: BuildRequest, signal: AbortSignal): Promise<unknown>;
}
