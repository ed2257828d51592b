import { strong } from '@test/domain/import/logs';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

it('previews a log once it is told the unit', { timeout: 60_000 }, () => {
  const folder = mkdtempSync(join(tmpdir(), 'ironcue-'));
  const file = join(folder, 'my log.csv');
  const preview = (...flags) =>
    spawnSync(
      process.execPath,
      ['--import', 'tsx', 'dev/import-preview.ts', file, ...flags],
      { encoding: 'utf8' }
    );

  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(
    file,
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
