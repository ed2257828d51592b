import type { Database } from '@server/db/client';
import type { Clock } from '@ironcue/domain/clock';
import type { TotalsCache } from '@server/features/totals/totals-cache.utils';
import type { Mailer } from '@server/services/mailer';
import type { ProgrammeModel } from '@server/services/programme-model';
import type { PushGateway } from '@server/services/push-gateway';
import type { Settings } from '@server/settings';
import type { EventEmitter } from 'node:events';
import type { Logger } from 'pino';

/** The outside things that an entry point builds and hands in. */
export interface Services {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  /** Absent on a server that has none set up. */
  model?: ProgrammeModel;
  push: PushGateway;
}

/** Raised in this process once a write has committed. */
export interface ServerEvents {
  /** `signInId` is the writer, which needs no telling. */
  recordsChanged: [{ userId: string; signInId?: string }];
  signInsEnded: [{ signInIds: string[] }];
  /** The user may now be signed in nowhere. */
  signedOut: [{ userId: string }];
  /** Those too that the database has no trace of, having been restored. */
  allSignInsEnded: [];
}

export interface Context extends Services {
  db: Database;
  events: EventEmitter<ServerEvents>;
  settings: Settings;
  totalsCache: TotalsCache;
}
