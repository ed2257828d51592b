import type { Destination, OpenedFile } from '@/features/import/import.types';
import { openBackupReader } from '@/features/import/readers/backup-reader';
import { openLogReader } from '@/features/import/readers/log-reader';
import type { PickedFile } from '@/services/files/files';
import { checkBackupSize } from '@ironcue/domain/export/backup-notices';
import { isBackup } from '@ironcue/domain/export/open-backup';
import { checkLogSize } from '@ironcue/domain/import/open-log';
import type { Pace } from '@ironcue/domain/import/reading.types';

export { hiddenMeasures } from '@ironcue/domain/import/tracking';

export async function openFile(
  file: PickedFile,
  destination: Destination,
  pace?: Pace
): Promise<OpenedFile> {
  const { name, size } = file;
  const checkSize = /\.json$/i.test(name) ? checkBackupSize : checkLogSize;

  checkSize(size);

  const bytes = await file.read();
  const open = isBackup(bytes) ? openBackupReader : openLogReader;

  return { name, size, ...(await open(bytes, destination, pace)) };
}
