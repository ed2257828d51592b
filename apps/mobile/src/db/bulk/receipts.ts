import type { InTurn } from '@/db/records';
import { allWritten, type Values } from '@/db/values';
import type { Resource } from '@ironcue/domain/sync/resources';

const RECEIPT_KEYS = 'receipts/';

/** One added record. A session's line stands for its whole workout. */
export interface Line {
  key: string;
  resource: Resource;
  id: string;
  /** Anything stamped later is the user's edit. */
  stamp: string;
}

export interface Receipts {
  /** Resolves to a function that keeps each batch's lines under a key of their own. */
  open(receipt: string): Promise<(lines: Line[]) => Promise<void>>;
  read(receipt: string): Promise<Line[]>;
  discard(receipt: string): Promise<void>;
}

export function createReceipts(values: Values, inTurn: InTurn): Receipts {
  const pageOf = (key: string): number => Number(key.split('/').at(-1));

  async function pagesOf(receipt: string): Promise<string[]> {
    const keys = await values.keys(`${RECEIPT_KEYS}${receipt}/`);

    return keys.sort((a, b) => pageOf(a) - pageOf(b));
  }

  return {
    async open(receipt) {
      let page = pageOf((await pagesOf(receipt)).at(-1) ?? '0');

      return lines =>
        inTurn(() =>
          values.write(`${RECEIPT_KEYS}${receipt}/${++page}`, lines)
        );
    },
    async read(receipt) {
      const pages = await Promise.all(
        (await pagesOf(receipt)).map(key => values.read<Line[]>(key))
      );
      const lines = pages.flatMap(page => page ?? []);

      // A batch that was cut short is listed again by the run that completes it.
      return [
        ...new Map(
          lines.map(line => [`${line.resource}/${line.id}`, line])
        ).values()
      ];
    },
    async discard(receipt) {
      const pages = await pagesOf(receipt);

      await inTurn(() =>
        allWritten(pages.map(key => values.write(key, undefined)))
      );
    }
  };
}
