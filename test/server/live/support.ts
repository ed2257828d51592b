import { openSocket, startCoachedWorkout } from '@test/support/live';
import { expect, onTestFinished } from 'vitest';

export async function connect(url: string, account) {
  const opened = await openSocket(url, account);

  onTestFinished(() => void opened.socket.close());

  return opened;
}

/** A live workout with both people in its room: `watcher` is the trainer's socket and `phone` the client's. */
export async function openRoom(url: string, options = {}, trainersUrl = url) {
  const scene = await startCoachedWorkout(url, options);
  const phone = await connect(url, scene.client);
  const watcher = await connect(trainersUrl, scene.trainer);

  expect(await phone.ask('join', scene.key)).toMatchObject({ ok: true });
  expect(await watcher.ask('join', scene.key)).toMatchObject({ ok: true });

  return { ...scene, phone, watcher };
}

export function refusal(code: string) {
  return { error: { code } };
}

export function soon(read: () => unknown) {
  return expect.poll(read, { timeout: 15_000 });
}
