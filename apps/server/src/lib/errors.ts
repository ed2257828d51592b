import type { ApiErrorBody } from '@ironcue/domain/api';
import {
  explain,
  PROBLEMS,
  Refusal,
  type Problem
} from '@ironcue/domain/problems';
import type { ErrorRequestHandler } from 'express';
import { ZodError } from 'zod';

/** Any other refusal is a 422. */
const STATUSES: Partial<Record<Problem, number>> = {
  malformed: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  forbidden: 403,
  not_found: 404,
  email_taken: 409,
  username_taken: 409,
  role_linked: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503
};

export class RateLimited extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(retryAfterSeconds: number) {
    super('rate_limited');
    this.retryAfterSeconds = retryAfterSeconds;
  }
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

  const issues = error.issues
    .slice(0, 20)
    .map(({ path, message }) => [path.join('.'), explain(message)] as const);

  return {
    code: 'invalid',
    message: issues[0]?.[1] ?? PROBLEMS.invalid,
    fields: Object.fromEntries(issues)
  };
}

function recognise(error: unknown): Refusal | ZodError {
  if (error instanceof Refusal || error instanceof ZodError) {
    return error;
  }

  // Express and its body parser mark the client's faults with a status.
  const { status = 500 } = error as { status?: number };

  if (status === 413) {
    return new Refusal('too_large');
  }

  return new Refusal(status < 500 ? 'malformed' : 'internal');
}

export const handleError: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next
) => {
  const body = describeError(recognise(error));

  if (body.code === 'internal') {
    response.err = error;
  }

  if (error instanceof RateLimited) {
    response.set('Retry-After', String(error.retryAfterSeconds));
  }

  response.status(STATUSES[body.code] ?? 422).json({ error: body });
};
