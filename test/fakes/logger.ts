import { createLogger } from '@server/lib/logger';

/** The real logger, writing into `lines`. */
export function createCapturingLogger() {
  const lines = [];
  const logger = createLogger('debug', {
    write: line => lines.push(JSON.parse(line))
  });

  return { logger, lines };
}
