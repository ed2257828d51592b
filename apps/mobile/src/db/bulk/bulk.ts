import { add, survey } from '@/db/bulk/add';
import { adopt } from '@/db/bulk/adopt';
import type { Bulk } from '@/db/bulk/bulk.types';
import { createReceipts } from '@/db/bulk/receipts';
import { isUndone, undo } from '@/db/bulk/undo';
import type { InTurn, Records } from '@/db/records';
import type { Values } from '@/db/values';
import type { Clock } from '@ironcue/domain/clock';
import { Mutex } from 'async-mutex';

interface Parts {
  values: Values;
  inTurn: InTurn;
  records: Records;
  clock: Clock;
}

export function createBulk({ values, inTurn, records, clock }: Parts): Bulk {
  const receipts = createReceipts(values, inTurn);
  const oneAtATime = new Mutex();
  const now = (): string => clock.now().toISOString();

  return {
    survey: arrivals => survey(records, arrivals, now()),
    add: (arrivals, { receipt, onProgress } = {}) =>
      oneAtATime.runExclusive(async () => {
        const note = receipt ? await receipts.open(receipt) : undefined;

        return add(records, arrivals, { now: now(), note, onProgress });
      }),
    adopt: (storage, ownerId) =>
      oneAtATime.runExclusive(() => adopt(records, storage, ownerId)),
    isUndone: async receipt => isUndone(records, await receipts.read(receipt)),
    undo: (receipt, options) =>
      oneAtATime.runExclusive(async () => {
        const lines = await receipts.read(receipt);
        const undone = await undo(records, lines, options);

        await receipts.discard(receipt);

        return undone;
      })
  };
}
