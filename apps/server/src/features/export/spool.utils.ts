import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

/**
 * Takes all the pieces now, to be read at any pace. Their file is unlinked
 * while still empty, so not even a crash leaves anyone's data on the disk.
 */
export async function spool(pieces: AsyncIterable<string>): Promise<Readable> {
  const path = join(tmpdir(), `ironcue-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);

  try {
    await unlink(path);
    await writeFile(file, pieces);
  } catch (error) {
    await file.close();

    throw error;
  }

  return file.createReadStream({ start: 0 });
}
