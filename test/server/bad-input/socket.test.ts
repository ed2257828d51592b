import { filled } from '@test/server/access/requests';
import { ROOM, TABLE } from '@test/server/access/table';
import { it } from '@test/server/access/world';
import { AWKWARD, jsonOf, junk, mutated, runs } from '@test/support/junk';
import { openSocket } from '@test/support/live';
import fc from 'fast-check';
import { expect, onTestFinished, vi } from 'vitest';

// The throttle would answer most of these before they were read. It has its own test.
vi.mock('@server/features/realtime/requests.service', async original => ({
  ...(await original()),
  createThrottle: () => async () => undefined
}));

async function connect(world, actor: string) {
  const device = await openSocket(world.server.url, world.actors[actor]);
  const { engine } = device.socket.io;

  onTestFinished(() => void device.socket.close());

  return {
    engine,
    /** Past the client's encoder. Resolves to the acknowledgement, or to `closed`. */
    askRaw: (...message: unknown[]) =>
      new Promise(resolve => {
        const hear = text => {
          if (text.startsWith('37[')) {
            engine.off('message', hear);
            resolve(JSON.parse(text.slice(2))[0]);
          }
        };

        engine.on('message', hear).once('close', () => resolve('closed'));
        engine.send(`27${jsonOf(message)}`);
      })
  };
}

const ROWS = TABLE.filter(
  ({ request, allowed }) => request.startsWith('SOCKET') && allowed.length > 0
);

it.for(
  ROWS.map(row => [row.request.split(' ')[1], row.body.type ?? 'request', row])
)(
  '%s %s is acknowledged, whatever it holds',
  async ([name, , row], { world }) => {
    const [actor] = row.allowed;
    const { askRaw } = await connect(world, actor);
    let sent = 0;

    await fc.assert(
      fc.asyncProperty(mutated(filled(world, actor, row.body)), async body => {
        // An id that is known would be answered from the first event.
        const fresh =
          name === 'live' && body?.id === row.body.id
            ? { ...body, id: `event-${sent++}` }
            : body;
        const reply = await askRaw(name, fresh);

        expect(world.loggedErrors()).toEqual([]);
        expect(reply.ok ?? reply.error.code).not.toBe('unavailable');
      }),
      { ...runs(40), examples: [['<deep>']] }
    );
    expect(await askRaw('leave', filled(world, actor, ROOM))).toEqual({
      ok: true
    });
  }
);

it('a broken frame costs at most its own socket', async ({ world }) => {
  const frames = [
    '',
    '9',
    '2',
    '2[',
    '2{}',
    '2[]',
    '2[7]',
    '2[{"toString":null}]',
    '2["error"]',
    '2["disconnect"]',
    '2["__proto__",{}]',
    '3999[]',
    '0',
    '0/other,{}',
    '4{}',
    '599999999-["join"]',
    Buffer.from([0, 255])
  ];
  const generated = fc.oneof(
    fc.string(),
    junk.map(name => `2${jsonOf([name])}`)
  );

  await fc.assert(
    fc.asyncProperty(generated, async frame => {
      const { engine, askRaw } = await connect(world, 'owner');

      engine.send(frame);
      expect(await askRaw('leave', filled(world, 'owner', ROOM))).toBeOneOf([
        { ok: true },
        'closed'
      ]);
      expect(world.loggedErrors()).toEqual([]);
      engine.close();
    }),
    { ...runs(25), examples: frames.map(frame => [frame]) }
  );
});

it('no junk passes for a token', async ({ world }) => {
  for (const token of AWKWARD) {
    await expect(openSocket(world.server.url, { token })).rejects.toMatchObject(
      {
        data: { error: { code: 'unauthorized' } }
      }
    );
  }
});
