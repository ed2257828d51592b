import { readDocument } from '@ironcue/domain/export/backup-document';
import {
  TRAINING_LISTS,
  type RecordIn,
  type TrainingList
} from '@ironcue/domain/export/backup-format';
import {
  BackupRefusal,
  checkBackupSize
} from '@ironcue/domain/export/backup-notices';
import { idSchema } from '@ironcue/domain/fields';
import type { Pace } from '@ironcue/domain/import/reading.types';
import { LIMITS } from '@ironcue/domain/limits';
import { isProblem, type Problem } from '@ironcue/domain/problems';
import { RESOURCE_SCHEMAS } from '@ironcue/domain/sync/resources';

interface Fault {
  field: string;
  problem: Problem;
}

export interface SkippedRecord extends Fault {
  list: TrainingList;
  /** In its list, from 1. */
  position: number;
  /** Its name or date, if it has one. */
  label: string;
}

type Lists = { [List in TrainingList]: RecordIn<List>[] };

export interface Backup extends Lists {
  ownerId: string;
  skipped: SkippedRecord[];
}

type Fields = Record<string, unknown>;

const LISTS = Object.keys(TRAINING_LISTS) as TrainingList[];
const DECODING_SHARE = 0.2;
const RECORDS_A_STEP = 50;

/** True for any JSON object, so that another app's gets a fitting refusal. */
export function isBackup(bytes: Uint8Array): boolean {
  return /^\s*{/.test(new TextDecoder().decode(bytes.subarray(0, 100)));
}

function labelOf({ name, localDate, date, exerciseId }: Fields): string {
  const label = name || localDate || date || exerciseId;

  return typeof label === 'string' ? label.slice(0, LIMITS.name) : '';
}

/** Checks one list's records in turn, each against its schema and those before it. */
function checkerOf(
  list: TrainingList,
  sessions: Lists['sessions']
): (fields: Fields) => RecordIn<TrainingList> | Fault {
  const schema = RESOURCE_SCHEMAS[TRAINING_LISTS[list]];
  const children = new Map(sessions.map(({ id }) => [id, 0]));
  const ids = new Set<string>();

  return fields => {
    const id = idSchema.safeParse(fields.id).data;
    const { data, error } = schema.safeParse(fields);

    if (!id || ids.has(id)) {
      return { field: 'id', problem: id ? 'repeated_id' : 'bad_id' };
    }

    if (!data) {
      const { path = [], message = '' } = error.issues[0] ?? {};

      return {
        field: path.join('.'),
        problem: isProblem(message) ? message : 'invalid'
      };
    }

    if ('sessionId' in data) {
      const count = children.get(data.sessionId);

      if (count === undefined) {
        return { field: 'sessionId', problem: 'no_session' };
      }

      if (list === 'sets' && count === LIMITS.sessionSets) {
        return { field: 'sessionId', problem: 'session_sets' };
      }

      children.set(data.sessionId, count + 1);
    }

    ids.add(id);

    return { id, ...data };
  };
}

/** A bad record is left out and listed, so that it cannot hold back the rest. */
export async function openBackup(
  bytes: Uint8Array,
  pace: Pace = () => undefined
): Promise<Backup> {
  checkBackupSize(bytes.length);

  const { ownerId, parts } = await readDocument(bytes, done =>
    pace(done * DECODING_SHARE)
  );
  const given = LISTS.map(list => {
    const items: unknown = parts[list];

    if (!Array.isArray(items)) {
      throw new BackupRefusal('backup_part', { part: list });
    }

    return { list, items };
  });
  const total = given.reduce((sum, { items }) => sum + items.length, 0);
  const lists: Partial<Lists> = {};
  const skipped: SkippedRecord[] = [];
  let done = 0;

  for (const { list, items } of given) {
    const check = checkerOf(list, lists.sessions ?? []);
    const kept = [];

    for (const [index, item] of items.entries()) {
      const fields: Fields = Object(item);
      const result = check(fields);

      if ('problem' in result) {
        const label = labelOf(fields);

        skipped.push({ list, position: index + 1, label, ...result });
      } else {
        kept.push(result);
      }

      if (++done % RECORDS_A_STEP === 0) {
        await pace(DECODING_SHARE + ((1 - DECODING_SHARE) * done) / total);
      }
    }

    Object.assign(lists, { [list]: kept });
  }

  return { ...(lists as Lists), ownerId, skipped };
}
