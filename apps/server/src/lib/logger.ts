import type { Settings } from '@server/settings';
import { DrizzleQueryError } from 'drizzle-orm';
import type { Request, RequestHandler, Response } from 'express';
import { pino, type DestinationStream, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

// Allow lists: headers, query strings and a failed query's values hold secrets.
const serializers = {
  req: ({ method, originalUrl }: Request) => ({
    method,
    path: originalUrl.split('?')[0]
  }),
  res: ({ statusCode }: Response) => ({ statusCode }),
  err(error: Error) {
    const fault = error instanceof DrizzleQueryError ? error.cause : error;

    return { type: fault?.name, message: fault?.message, stack: fault?.stack };
  }
};

export function createLogger(
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream
): Logger {
  return pino({ level, serializers }, destination);
}

export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    serializers,
    wrapSerializers: false,
    customLogLevel: (_request, { statusCode }) =>
      statusCode >= 500 ? 'error' : 'info'
  });
}
