import { sentenceOf } from '@ironcue/domain/import/notices';

const MEGABYTES = 200;

/** Why a JSON file is refused. The app uses this table as its English text. */
export const BACKUP_REFUSALS = {
  backup_too_large: `This file is larger than ${MEGABYTES} MB, the most that a JSON import can be.`,
  backup_foreign: 'This JSON file isn’t an export from Ironcue.',
  backup_newer:
    'This export is from a newer Ironcue (format {{version}}). Update the app, then try again.',
  backup_broken:
    'This export is cut off or damaged, so none of it was read. Copy or export it again.',
  backup_not_utf8:
    'This file isn’t UTF-8 text any more. Choose the file as Ironcue exported it.',
  backup_part:
    'This export’s “{{part}}” is missing or damaged. Export it again.'
} as const;

type Values = Record<string, string | number>;

export class BackupRefusal extends Error {
  readonly code: keyof typeof BACKUP_REFUSALS;
  readonly values: Values;

  constructor(code: keyof typeof BACKUP_REFUSALS, values: Values = {}) {
    super(sentenceOf(BACKUP_REFUSALS[code], values));
    this.code = code;
    this.values = values;
  }
}

export function checkBackupSize(bytes: number): void {
  if (bytes > MEGABYTES * 1024 * 1024) {
    throw new BackupRefusal('backup_too_large');
  }
}
