import type { ApiRequest } from '@/services/api/api';
import { StorageFailure } from '@/services/storage/storage-failure';
import { revoke, signIn, type Account } from '@test/simulation/accounts';
import { createDisk } from '@test/simulation/disk';
import type { World } from '@test/simulation/world';
import { startDevice } from '@test/support/device';
import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';

/** A request that waits until the schedule decides its fate. */
export interface Call {
  request: ApiRequest<unknown>;
  /** Set once the server has answered, while the answer is still on its way. */
  reply?: Promise<unknown>;
  resolve(reply: Promise<unknown>): void;
}

/** Storage answers in microtasks, so by then every device is waiting for a call or a timer. */
const untilQuiet = () => setImmediate();

export function ignoreStorageFailure(error: unknown) {
  if (!(error instanceof StorageFailure)) {
    throw error;
  }
}

/** A phone: it outlives kills and sign-ins, and runs the real store and engine in between. */
export class Device {
  readonly disk = createDisk();
  readonly accountsHeld = new Set<Account>();
  app?: Awaited<ReturnType<typeof startDevice>>;
  call?: Call;
  online = true;
  /** False from a change of its clock until a prompt reply has told it the time. */
  knowsTime = true;
  private skewMs?: number;
  private token?: string;
  private revoked = false;
  private killed = false;

  constructor(
    private readonly world: World,
    readonly name: string,
    public account: Account
  ) {}

  readonly now = () => new Date(this.world.now + (this.skewMs ?? 0));

  /** Starts the app and signs in, where needed. False if it died again at once. */
  async wake() {
    if (!this.app) {
      await this.launch().catch(ignoreStorageFailure);
      await this.rest();
    }

    return Boolean(this.app);
  }

  private async launch() {
    const { world, account } = this;

    this.token ??= await signIn(world.db, account);
    this.accountsHeld.add(account);
    this.app = await startDevice(
      '',
      { token: this.token, user: account },
      { online: false, storage: this.disk, clock: this }
    );
    this.app.intercept(
      request =>
        new Promise(resolve => {
          this.call = { request, resolve };

          if (request.body) {
            account.ledger.pushed(this.name, world.step, request.body.changes);
            world.pushes.push(request);
          }
        })
    );
    this.app.network.setOnline(this.online);
  }

  /** Lets the app finish what it is doing, and shuts it if it was killed or signed out. */
  async rest() {
    await untilQuiet();

    if (this.app?.signOuts()) {
      assert(this.revoked, `${this.name} signed out with a good token.`);
      this.world.count('401');
      await this.signOut();
    } else if (this.killed) {
      await this.quit();
    }
  }

  async quit() {
    await this.app?.close();

    if (this.killed) {
      this.disk.restart();
    }

    this.app = this.call = undefined;
    this.killed = false;
    this.knowsTime = this.skewMs === undefined;
  }

  private async signOut() {
    await this.quit();
    this.token = undefined;
    this.revoked = false;
  }

  async switchTo(account: Account) {
    if (account !== this.account) {
      await this.signOut();
      this.account = account;
    }

    await this.wake();
  }

  async answer(reply: Promise<unknown>) {
    const { resolve, reply: late } = this.call;
    const [{ status }] = await Promise.allSettled([reply]);

    if (status === 'fulfilled') {
      this.knowsTime = !late || this.skewMs === undefined;
    }

    this.call = undefined;
    resolve(reply);
    await this.rest();
  }

  setOnline(online: boolean) {
    this.online = online;
    this.app?.network.setOnline(online);

    if (!online) {
      this.call = undefined;
    }
  }

  setClock(skewMs: number) {
    this.skewMs = skewMs;
    this.knowsTime = false;
  }

  async revokeSignIn() {
    await revoke(this.world.db, this.token);
    this.revoked = true;
  }

  kill() {
    this.killed = true;
    this.disk.dieAt();
  }
}
