import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type AccountPages,
  type BackupHead,
  type Pages,
  type TrainingPages
} from '@ironcue/domain/export/backup-format';
import type { Session } from '@ironcue/domain/records/session';

async function* only<Item>(
  pages: Pages<Item>,
  keep: (item: Item) => boolean
): AsyncGenerator<Item[]> {
  for await (const page of pages) {
    yield page.filter(keep);
  }
}

/** Without what no screen shows. Sessions go by first, and decide on their children. */
function shown({
  sessions,
  sets,
  heartRateChunks,
  ...others
}: TrainingPages): TrainingPages {
  const states = new Map<string, Session['state']>();
  const isKept = (id: string): boolean =>
    (states.get(id) ?? 'discarded') !== 'discarded';

  return {
    ...others,
    sessions: only(sessions, ({ id, state }) => {
      states.set(id, state);

      return isKept(id);
    }),
    sets: only(sets, ({ sessionId, completed }) =>
      completed ? isKept(sessionId) : states.get(sessionId) === 'active'
    ),
    heartRateChunks: only(heartRateChunks, ({ sessionId }) => isKept(sessionId))
  };
}

/** One JSON document with a record on each line, in a piece for each page. */
export async function* writeBackup(
  head: BackupHead,
  { training, account }: { training?: TrainingPages; account?: AccountPages }
): AsyncGenerator<string> {
  const lists: Record<string, Pages<unknown>> = {
    ...(training && shown(training)),
    ...account
  };

  yield JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...head
  }).slice(0, -1);

  for (const [name, pages] of Object.entries(lists)) {
    let separator = '\n';

    yield `,\n"${name}":[`;

    for await (const page of pages) {
      if (page.length > 0) {
        yield separator + page.map(item => JSON.stringify(item)).join(',\n');
        separator = ',\n';
      }
    }

    yield ']';
  }

  yield '}\n';
}
