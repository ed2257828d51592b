import { bucketOf } from '@/db/bundle';
import { allWritten, type Values } from '@/db/values';
import { compareText, groupBy } from '@ironcue/domain/collections';

export const RECEIVED_KEYS = 'received/';

/** A pulled record, or null for its deletion. */
export interface Arrival<Item> {
  id: string;
  record: Item | null;
}

/** A shelf's name, and how many of its records the layout counts. */
type Line = [name: string, counted: number];

type Whereabouts = [id: string, shelves: string[]][];

interface Layout<Item> {
  /** Names sort in the order in which shelves are read. */
  shelfOf(item: Item): string;
  counts?(item: Item): boolean;
}

/** Records on small shelves, so that no read grows with the years. */
export interface ShelvedRecords<Item> {
  shelves(): Promise<Line[]>;
  read(shelves: string[]): Promise<Item[]>;
  get(id: string): Promise<Item | null>;
  /** Safe to repeat after a kill, even if the records have changed again. */
  store(arrivals: Arrival<Item>[]): Promise<void>;
}

export function createShelvedRecords<Item extends { id: string }>(
  values: Values,
  resource: string,
  { shelfOf, counts = () => false }: Layout<Item>
): ShelvedRecords<Item> {
  const root = `${RECEIVED_KEYS}${resource}/`;
  const linesKey = `${root}shelves`;
  const shelfKey = (name: string): string => `${root}shelf/${name}`;
  const whereKey = (id: string): string => `${root}where/${bucketOf(id)}`;

  async function listAt<List extends unknown[]>(
    key: string
  ): Promise<List | []> {
    return (await values.read<List>(key)) ?? [];
  }

  function save(key: string, list: unknown[]): Promise<void> {
    return values.write(key, list.length > 0 ? list : undefined);
  }

  async function read(names: string[]): Promise<Item[]> {
    const shelves = await Promise.all(
      names.map(name => listAt<Item[]>(shelfKey(name)))
    );

    // A record that is moving is on two shelves for a moment.
    return [...new Map(shelves.flat().map(item => [item.id, item])).values()];
  }

  /** Notes every shelf that each record has been on, before it moves. Returns them all. */
  async function noteWhereabouts(
    arrivals: Arrival<Item>[]
  ): Promise<Set<string>> {
    const touched = new Set<string>();

    await allWritten(
      [...groupBy(arrivals, ({ id }) => whereKey(id))].map(
        async ([key, group]) => {
          const known = new Map(await listAt<Whereabouts>(key));
          let grown = false;

          for (const { id, record } of group) {
            const before = known.get(id) ?? [];
            const names = [
              ...new Set(before.concat(record ? shelfOf(record) : []))
            ];

            names.forEach(name => touched.add(name));

            if (names.length > before.length) {
              known.set(id, names);
              grown = true;
            }
          }

          if (grown) {
            await save(key, [...known]);
          }
        }
      )
    );

    return touched;
  }

  return {
    shelves: () => listAt<Line[]>(linesKey),
    read,
    async get(id) {
      const names =
        new Map(await listAt<Whereabouts>(whereKey(id))).get(id) ?? [];

      return (await read(names)).find(item => item.id === id) ?? null;
    },
    async store(arrivals) {
      const touched = await noteWhereabouts(arrivals);
      const ids = new Set(arrivals.map(({ id }) => id));
      const fresh = groupBy(
        arrivals.flatMap(({ record }) => (record ? [record] : [])),
        shelfOf
      );
      const lines = new Map(await listAt<Line[]>(linesKey));

      await allWritten(
        [...touched].map(async name => {
          const items = (await read([name]))
            .filter(({ id }) => !ids.has(id))
            .concat(fresh.get(name) ?? []);

          if (items.length > 0) {
            lines.set(name, items.filter(counts).length);
          } else {
            lines.delete(name);
          }

          await save(shelfKey(name), items);
        })
      );
      await save(
        linesKey,
        [...lines].sort(([a], [b]) => compareText(a, b))
      );
    }
  };
}
