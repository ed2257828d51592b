import { createHttpApi } from '@/services/api/http-api';
import { PROBLEMS, type Problem } from '@ironcue/domain/problems';
import { once } from 'node:events';
import { createServer } from 'node:http';

const HTML = { 'content-type': 'text/html' };
const JSON_TYPE = { 'content-type': 'application/json' };
const PAGE = '<!doctype html><title>Gym Wi-Fi</title><button>Accept</button>';

function refusal(code: Problem) {
  return JSON.stringify({ error: { code, message: PROBLEMS[code] } });
}

const ANSWERS = {
  'portal page': [200, HTML, PAGE],
  'portal redirect': [302, { location: '/portal%20page/' }, ''],
  'portal 401': [401, HTML, PAGE],
  'portal JSON': [200, JSON_TYPE, '{"results":[],"changes":[]}'],
  '413': [413, JSON_TYPE, refusal('too_large')],
  '429': [429, { ...JSON_TYPE, 'retry-after': '5' }, refusal('rate_limited')],
  '503': [503, JSON_TYPE, refusal('unavailable')]
};

export const IMPOSTOR_ANSWERS = Object.keys(ANSWERS);

/** Answers in the server's place, over real HTTP. `apis` has an adapter for each answer. */
export async function startImpostor() {
  const server = createServer((request, response) => {
    const [status, headers, body] =
      ANSWERS[decodeURIComponent(request.url.split('/')[1])];

    request
      .resume()
      .on('end', () => response.writeHead(status, headers).end(body));
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    apis: Object.fromEntries(
      IMPOSTOR_ANSWERS.map(name => [name, createHttpApi(`${url}/${name}`)])
    ),
    close: () => once(server.close(), 'close')
  };
}
