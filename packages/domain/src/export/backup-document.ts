import {
  BACKUP_FORMAT,
  BACKUP_VERSION
} from '@ironcue/domain/export/backup-format';
import { BackupRefusal } from '@ironcue/domain/export/backup-notices';
import { idSchema } from '@ironcue/domain/fields';
import type { Pace } from '@ironcue/domain/import/reading.types';
import { z } from 'zod';

// A phone's decoder is JavaScript, and holds a number for each character.
const SLICE_BYTES = 256 * 1024;

const OUR_MARK = new RegExp(`"format"\\s*:\\s*"${BACKUP_FORMAT}"`);

const markSchema = z.looseObject({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1)
});
const ownerSchema = z.object({ id: idSchema });

async function textOf(bytes: Uint8Array, pace: Pace): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces: string[] = [];

  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    const slice = bytes.subarray(start, start + SLICE_BYTES);

    try {
      pieces.push(decoder.decode(slice, { stream: true }));
    } catch {
      throw new BackupRefusal('backup_not_utf8');
    }

    await pace(start / bytes.length);
  }

  return pieces.join('');
}

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupRefusal(
      OUR_MARK.test(text) ? 'backup_broken' : 'backup_foreign'
    );
  }
}

/** An export of a version that this release reads. Its records are not yet checked. */
export async function readDocument(
  bytes: Uint8Array,
  pace: Pace
): Promise<{ ownerId: string; parts: Record<string, unknown> }> {
  const parts = markSchema.safeParse(parsed(await textOf(bytes, pace))).data;

  if (!parts) {
    throw new BackupRefusal('backup_foreign');
  }

  if (parts.version > BACKUP_VERSION) {
    throw new BackupRefusal('backup_newer', { version: parts.version });
  }

  const owner = ownerSchema.safeParse(parts.user).data;

  if (!owner) {
    throw new BackupRefusal('backup_part', { part: 'user' });
  }

  return { ownerId: owner.id, parts };
}
