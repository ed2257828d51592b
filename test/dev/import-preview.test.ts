import { strong } from '@test/domain/import/logs';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

function saved(name, content) {
  const folder = mkdtempSync(join(tmpdir(), 'ironcue-'));
  const file = join(folder, name);
  const preview = (...flags) =>
    spawnSync(
      process.execPath,
      [
        '--max-old-space-size=256',
        '--import',
        'tsx',
        'dev/import-preview.ts',
        file,
        ...flags
      ],
      { encoding: 'utf8' }
    );

  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(file, content);

  return { file, preview };
}

it('previews a log once it is told the unit', () => {
  const { preview } = saved(
    'my log.csv',
    strong({}, { exercise: 'Tyre Flip' }, { reps: 1000 }).join('\n')
  );

  expect(preview()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('no weight unit')
  });
  expect(JSON.parse(preview('--unit', 'lb').stdout)).toMatchObject({
    workouts: 1,
    sets: 2,
    skipped: 1,
    reps: 10,
    loadKg: 454,
    firstDate: '2025-03-24',
    lastDate: '2025-03-24',
    matchedSets: 1,
    skippedRows: [{ line: 4, reason: '1000 reps is outside 0 to 999.' }]
  });
});

it('refuses a log past its limit in a 256 MB heap', () => {
  const { file, preview } = saved('log.csv', strong({}).join('\n'));

  truncateSync(file, 25 * 1024 * 1024 + 1);

  expect(preview()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('25 MB')
  });
});
