import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands on loopback between a server and `address`, and breaks on request. */
export async function startProxy(address: string, defaultPort = 5432) {
  const target = new URL(address);
  const links = new Set();
  let mode = 'open';
  let trap;

  function destroy(link) {
    links.delete(link);
    link.ends.forEach(end => end.destroy());
  }

  const server = createServer({ allowHalfOpen: true, noDelay: true }, near => {
    const far = connect({
      port: Number(target.port) || defaultPort,
      host: target.hostname,
      noDelay: true
    });
    const link = { ends: [near, far], stalled: mode === 'stalled' };

    links.add(link);
    near.on('data', data => {
      if (trap?.pattern.test(data.toString('latin1'))) {
        trap.spring();
      }
    });

    for (const [from, to] of [link.ends, link.ends.toReversed()]) {
      from.on('data', data => link.stalled || to.write(data));
      from.on('end', () => link.stalled || to.end());
      from.on('error', () => link.stalled || destroy(link));
    }
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.address();

  function reset() {
    for (const link of links) {
      if (link.ends[0].readyState === 'open') {
        link.ends[0].resetAndDestroy();
      }

      destroy(link);
    }
  }

  function refuse() {
    server.close();
    reset();
  }

  return {
    url: Object.assign(new URL(address), { host: `127.0.0.1:${port}` }).href,
    reset,
    refuse,
    /** As when a network drops packets: neither end hears anything again, not even a goodbye. */
    stall() {
      mode = 'stalled';
      links.forEach(link => (link.stalled = true));
    },
    /** New connections work. Stalled ones stay dead. */
    async mend() {
      mode = 'open';

      if (!server.listening) {
        await once(server.listen(port, '127.0.0.1'), 'listening');
      }
    },
    /** Brings a fault on as the server next sends `pattern`. */
    at: (pattern: RegExp, fault: () => void) =>
      new Promise<void>(resolve => {
        trap = {
          pattern,
          spring() {
            trap = undefined;
            fault();
            resolve();
          }
        };
      }),
    close: refuse
  };
}
