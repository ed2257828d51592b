import type { ApiErrorBody } from '@ironcue/domain/api';
import {
  explain,
  PROBLEMS,
  Refusal,
  type Problem
} from '@ironcue/domain/problems';
import type { ErrorRequestHandler } from 'express';
import { DatabaseError } from 'pg';
import { ZodError, type z } from 'zod';

/** Any other refusal is a 422. */
const STATUSES: Partial<Record<Problem, number>> = {
  malformed: 400,
  bad_cursor: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  forbidden: 403,
  trainer_as_client: 403,
  trainers_assignment: 403,
  not_found: 404,
  invite_wrong: 404,
  not_your_client: 404,
  username_unknown: 404,
  email_taken: 409,
  username_taken: 409,
  role_linked: 409,
  invite_taken: 409,
  invite_used: 409,
  invite_expired: 409,
  already_linked: 409,
  assignment_done: 409,
  request_repeated: 409,
  already_friends: 409,
  user_blocked: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  bad_programme: 502,
  unavailable: 503,
  no_model: 503,
  model_timeout: 504
};

export class RateLimited extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(retryAfterSeconds: number) {
    super('rate_limited');
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Each field with its sentence. A union is judged by its nearest branch. */
function faultsOf(
  issues: z.core.$ZodIssue[],
  parent: PropertyKey[] = []
): [string, string][] {
  return issues.slice(0, 20).flatMap(issue => {
    const path = [...parent, ...issue.path];
    const [nearest] =
      issue.code === 'invalid_union'
        ? issue.errors.toSorted((a, b) => a.length - b.length)
        : [];

    return nearest
      ? faultsOf(nearest, path)
      : [[path.join('.'), explain(issue.message)]];
  });
}

export function describeError(
  error: Refusal | ZodError
): ApiErrorBody & { code: Problem } {
  if (error instanceof Refusal) {
    const { problem, message, field } = error;

    return {
      code: problem,
      message,
      ...(field && { fields: { [field]: message } })
    };
  }

  const faults = faultsOf(error.issues);

  return {
    code: 'invalid',
    message: faults[0]?.[1] ?? PROBLEMS.invalid,
    fields: Object.fromEntries(faults)
  };
}

/** PostgreSQL has no place for another connection. The health check may still find one that is open. */
function isDatabaseFull(error: unknown): boolean {
  const { cause = error } = error as Error;

  return cause instanceof DatabaseError && cause.code === '53300';
}

function recognise(error: unknown): Refusal | ZodError {
  if (error instanceof Refusal || error instanceof ZodError) {
    return error;
  }

  if (isDatabaseFull(error)) {
    return new Refusal('unavailable');
  }

  // Express and its body parser mark the client's faults with a status.
  const { status = 500 } = error as { status?: number };

  if (status === 404 || status === 413) {
    return new Refusal(status === 404 ? 'not_found' : 'too_large');
  }

  return new Refusal(status < 500 ? 'malformed' : 'internal');
}

/** An unexpected error is a 500, or a 503 if `checkHealth` rejects as well. */
export function handleErrors(
  checkHealth: () => Promise<unknown>
): ErrorRequestHandler {
  return async (error, _request, response, _next) => {
    let body = describeError(recognise(error));

    if (body.code === 'internal' || isDatabaseFull(error)) {
      response.err = error;
    }

    if (body.code === 'internal') {
      await checkHealth().catch(() => {
        body = describeError(new Refusal('unavailable'));
      });
    }

    if (error instanceof RateLimited) {
      response.set('Retry-After', String(error.retryAfterSeconds));
    }

    response.status(STATUSES[body.code] ?? 422).json({ error: body });
  };
}
