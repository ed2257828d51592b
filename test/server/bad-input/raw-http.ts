import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

/** Sends what `fetch` would refuse or tidy. A stream is sent for as long as no reply has come. */
export async function sendRaw(
  url: string,
  token: string | undefined,
  { method, path, headers = {}, payload = undefined }
) {
  const outgoing = request(url, {
    method,
    path,
    signal: AbortSignal.timeout(20_000),
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...(payload?.length && { 'content-length': Buffer.byteLength(payload) }),
      ...headers
    }
  });

  if (payload?.pipe) {
    payload.pipe(outgoing);
  } else {
    outgoing.end(payload);
  }

  const [response] = await once(outgoing, 'response');
  const body = await text(response);

  if (payload?.pipe) {
    outgoing.destroy();
  }

  return {
    status: response.statusCode,
    body: body ? JSON.parse(body) : undefined
  };
}
