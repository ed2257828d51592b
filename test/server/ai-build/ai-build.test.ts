import { readSettings } from '@server/settings';
import { completion, startModelServer } from '@test/fakes/model-server';
import { startTestServer } from '@test/support/server';
import {
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi
} from 'vitest';

const PATH = '/programmes/ai';
const WISH = {
  goal: 'A bigger squat',
  days: 3,
  weeks: 8,
  equipment: ['barbell']
};
const MESSAGE = "Couldn't build a programme, try again";

let model, server, account;

beforeAll(async () => {
  model = await startModelServer();
  server = await startTestServer({
    env: { AI_BASE_URL: `${model.url}/`, AI_MODEL: 'coach', AI_API_KEY: 'k3y' }
  });

  return () => server.close().then(model.close);
});

beforeEach(async () => {
  vi.restoreAllMocks();
  model.reset();
  account = await server.createAccount({ displayName: 'Rosalind Okafor' });
});

async function expectNothingStored() {
  expect((await account.get('/sync/pull')).body.changes).toEqual([]);
}

function spoiled(spoil) {
  return (response, plan) => {
    spoil(plan, plan.workouts[0].exercises);
    response.json(completion(plan));
  };
}

test('a draft comes back whole, is not stored, and can be saved as it is', async () => {
  const { status, body } = await account.post(PATH, WISH);
  const updatedAt = server.clock.now().toISOString();

  expect(status).toBe(200);
  expect(body).toMatchObject({ source: 'ai', weeks: 8, deloadWeeks: [4, 8] });
  expect(body.days).toHaveLength(24);
  expect(body.templates[0].items[0]).toMatchObject({
    exerciseId: 'squat',
    targetPercent: 70,
    targetWeight: null
  });
  await expectNothingStored();

  expect(
    (await account.put('/programmes/built', { ...body, updatedAt })).body
  ).toMatchObject({ source: 'ai', days: body.days });
});

test('the model gets the four inputs, the schema, and nothing about the user', async () => {
  await account.post(PATH, { ...WISH, email: account.email });

  const [{ headers, body }] = model.calls;
  const { id, username, email } = account.user;

  expect(headers.authorization).toBe('Bearer k3y');
  expect(JSON.parse(body.messages[1].content)).toEqual(WISH);
  expect(body).toMatchObject({
    model: 'coach',
    stream: false,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'week_plan', schema: { type: 'object' } }
    }
  });

  for (const fact of [id, username, email, account.token, 'Rosalind']) {
    expect(JSON.stringify(model.calls)).not.toContain(fact);
  }
});

test.each(
  Object.entries({
    'a bad key': response => response.status(401).json({ error: {} }),
    'a full queue': response => response.status(503).json({ error: {} }),
    'a redirect': response => response.redirect(307, '/v1/chat/completions'),
    'a dropped connection': response => response.destroy(),
    'a web page': response => response.send('<html></html>'),
    'no choices': response => response.json({ choices: [] }),
    'a reply cut off': (response, plan) =>
      response.json(completion(plan, { finish_reason: 'length' })),
    'broken JSON': response =>
      response.json(
        completion(null, { message: { content: '{"name": "Str' } })
      ),
    'a refusal': (response, plan) =>
      response.json(
        completion(null, {
          message: { content: JSON.stringify(plan), refusal: 'No.' }
        })
      ),
    'another shape': response => response.json(completion({ weeks: [] })),
    'an unknown exercise': spoiled((_, [first]) => (first.id = 'moon-press')),
    'other equipment': spoiled((_, [first]) => (first.id = 'leg-press')),
    'a day too few': spoiled(plan => plan.workouts.pop()),
    '40 sets': spoiled((_, [first]) => (first.sets = 40)),
    'no reps': spoiled((_, [first]) => (first.reps = 0)),
    'no percentage': spoiled((_, [first]) => delete first.percent),
    'an endless workout': spoiled((_, all) =>
      all.forEach(one => (one.sets = 8))
    ),
    'one exercise throughout': spoiled((_, all) => all.fill(all[0])),
    'a blank name': spoiled(plan => (plan.name = ' '))
  })
)('%s is a 502, after one request', async (_name, answer) => {
  model.answer = answer;

  expect(await account.post(PATH, WISH)).toMatchObject({
    status: 502,
    body: { error: { code: 'bad_programme', message: MESSAGE } }
  });
  expect(model.calls).toHaveLength(1);
  await expectNothingStored();
});

test.each([
  ['silence', () => {}],
  ['a reply that stalls', response => response.type('json').write('{"cho')]
])(
  '%s for 30 s is a 504, and the request is aborted',
  async (_name, answer) => {
    const deadline = new AbortController();
    const timeout = vi
      .spyOn(AbortSignal, 'timeout')
      .mockReturnValue(deadline.signal);

    model.answer = answer;

    const reply = account.post(PATH, WISH);

    await expect.poll(() => model.calls).toHaveLength(1);
    deadline.abort();

    expect(timeout).toHaveBeenCalledWith(30_000);
    expect(await reply).toMatchObject({
      status: 504,
      body: { error: { message: MESSAGE } }
    });
    await expect.poll(() => model.calls[0].aborted).toBe(true);
  }
);

test('a user gets 30 requests an hour, and takes none from another', async () => {
  const replies = await Promise.all(
    Array.from({ length: 31 }, () => account.post(PATH, WISH))
  );
  const refused = replies.filter(({ status }) => status !== 200);
  const other = await server.createAccount();

  expect(refused).toMatchObject([{ status: 429 }]);
  expect(model.calls).toHaveLength(30);
  expect((await other.post(PATH, WISH)).status).toBe(200);
});

test.each([
  { goal: ' ' },
  { goal: 'x'.repeat(301) },
  { days: 8 },
  { weeks: 0 },
  { weeks: 13 },
  { equipment: [] }
])('%j is refused at its field, without asking the model', async fault => {
  const { status, body } = await account.post(PATH, { ...WISH, ...fault });

  expect(status).toBe(422);
  expect(Object.keys(body.error.fields)).toEqual(Object.keys(fault));
  expect(model.calls).toEqual([]);
});

test('a server with no model says so', async () => {
  const bare = await startTestServer();

  onTestFinished(bare.close);

  expect(await (await bare.createAccount()).post(PATH, WISH)).toMatchObject({
    status: 503,
    body: { error: { code: 'no_model' } }
  });
});

test('an address that does not end in /v1 stops the server at start', () => {
  expect(() =>
    readSettings({
      DATABASE_URL: server.context.settings.DATABASE_URL,
      AI_BASE_URL: new URL(model.url).origin
    })
  ).toThrow(/ends in \/v1/);
});
