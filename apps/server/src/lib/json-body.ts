import { LIMITS } from '@ironcue/domain/limits';
import { Refusal } from '@ironcue/domain/problems';
import { json, type RequestHandler } from 'express';

/** Up to here a refused body is read to its end, since a sender that is cut off may miss the reply. */
const MOST_DISCARDED_BYTES = 32 * LIMITS.requestBytes;

/** Express's parser holds its refusal back until the body ends, which may be never. */
export function readJsonBody(): RequestHandler {
  const parse = json({ limit: LIMITS.requestBytes });

  return (request, response, next) => {
    let bytes = 0;
    let passedOn = false;

    function passOn(error?: unknown): void {
      if (!passedOn) {
        passedOn = true;
        next(error);
      }
    }

    request.on('data', ({ length }: Buffer) => {
      bytes += length;

      if (bytes > MOST_DISCARDED_BYTES) {
        request.destroy();
      } else if (bytes > LIMITS.requestBytes) {
        passOn(new Refusal('too_large'));
      }
    });
    parse(request, response, passOn);
  };
}
