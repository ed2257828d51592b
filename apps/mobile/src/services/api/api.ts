import type { ApiErrorBody } from '@ironcue/domain/api';
import type { z } from 'zod';

export interface ApiRequest<Reply> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  token?: string;
  signal?: AbortSignal;
  /** For a call that is meant to take long. */
  timeoutMs?: number;
  /** A body that fails this schema is not ours, such as a Wi-Fi portal's page. */
  reply?: z.ZodType<Reply>;
}

export interface Api {
  /** Rejects with ApiError or Unreachable. */
  request<Reply = void>(request: ApiRequest<Reply>): Promise<Reply>;
}

/** Our server answered, and refused. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ApiErrorBody;
  readonly retryAfterSeconds: number | undefined;

  constructor(status: number, body: ApiErrorBody, retryAfterSeconds?: number) {
    super(body.message);
    this.status = status;
    this.body = body;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** No answer, or one that did not come from our server. */
export class Unreachable extends Error {}
