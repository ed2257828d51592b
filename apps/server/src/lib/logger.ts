import type { Settings } from '@server/settings';
import { DrizzleQueryError } from 'drizzle-orm';
import type { Request, RequestHandler, Response } from 'express';
import { pino, type DestinationStream, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

// A mail server's refusal quotes the recipient.
function hideAddresses(text: string | undefined): string | undefined {
  return text?.replace(/[\w.'+-]{1,254}@[\w.-]+/g, '[address]');
}

// Allow lists: headers, URLs and a failed query's values can all hold secrets.
const serializers = {
  req: ({ method }: Request) => ({ method }),
  res: ({ statusCode, req }: Response) => ({
    route: req.route?.path,
    statusCode
  }),
  err(error: Error) {
    const fault = error instanceof DrizzleQueryError ? error.cause : error;

    return {
      type: fault?.name,
      code: (fault as NodeJS.ErrnoException | undefined)?.code,
      message: hideAddresses(fault?.message),
      stack: hideAddresses(fault?.stack)
    };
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
