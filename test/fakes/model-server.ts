import { fixedPlan } from '@dev/server/stand-in-model';
import express, { json } from 'express';
import { once } from 'node:events';

export function completion(content, choice = {}) {
  const message = { role: 'assistant', content: JSON.stringify(content) };

  return { choices: [{ index: 0, finish_reason: 'stop', message, ...choice }] };
}

/** A chat-completions server on loopback. `answer` gets the response and a good plan for the request. */
export async function startModelServer() {
  const model = {
    calls: [],
    answer: undefined,
    reset() {
      model.calls.length = 0;
      model.answer = (response, plan) => response.json(completion(plan));
    }
  };
  const http = express()
    .post('/v1/chat/completions', json(), ({ headers, body }, response) => {
      const call = { headers, body, aborted: false };

      model.calls.push(call);
      response.on('close', () => (call.aborted = !response.writableEnded));
      model.answer(response, fixedPlan(JSON.parse(body.messages[1].content)));
    })
    .listen(0, '127.0.0.1');

  model.reset();
  await once(http, 'listening');

  return Object.assign(model, {
    url: `http://127.0.0.1:${http.address().port}/v1`,
    close() {
      http.closeAllConnections();
      http.close();
    }
  });
}
