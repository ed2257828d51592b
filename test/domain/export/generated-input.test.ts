import { TRAINING_LISTS } from '@ironcue/domain/export/backup-format';
import { BackupRefusal } from '@ironcue/domain/export/backup-notices';
import { idSchema, instantSchema } from '@ironcue/domain/fields';
import { RESOURCE_SCHEMAS } from '@ironcue/domain/sync/resources';
import { arrivalsOf, backupOf, restored } from '@test/support/backups';
import { FULL } from '@test/support/full-records';
import { jsonOf, mutated, runs } from '@test/support/junk';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const TEXT = await backupOf(
  Object.fromEntries(
    Object.entries(TRAINING_LISTS).map(([list, resource]) => [
      list,
      [{ ...FULL[resource], id: 'session' }]
    ])
  )
);
const GOOD = JSON.parse(TEXT);

async function expectStorableOrRefused(text: string) {
  const records = await restored(text).then(arrivalsOf, error =>
    error instanceof BackupRefusal ? [] : Promise.reject(error)
  );

  for (const { resource, id, updatedAt, data } of records) {
    expect([
      idSchema.parse(id),
      instantSchema.parse(updatedAt),
      RESOURCE_SCHEMAS[resource].parse(data)
    ]).toEqual([id, updatedAt, data]);
    expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());
  }
}

it('restores all of the file that the others spoil', async () => {
  expect(arrivalsOf(await restored(TEXT))).toHaveLength(
    Object.keys(TRAINING_LISTS).length
  );
});

it('gives records that a server takes, or a refusal, whatever the fields hold', () =>
  fc.assert(
    fc.asyncProperty(mutated(GOOD), file =>
      expectStorableOrRefused(jsonOf(file) ?? '')
    ),
    runs(600)
  ));

it('gives the same, however the text is damaged', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(TEXT.length),
      fc.nat(9),
      fc.constantFrom('', '"', ',', '{', ']', '\\', '9', '\0'),
      (at, cut, put) =>
        expectStorableOrRefused(TEXT.slice(0, at) + put + TEXT.slice(at + cut))
    ),
    runs(200)
  ));
