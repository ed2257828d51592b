import { createImportFlow } from '@/features/import/import-flow.service';
import { startDevice } from '@test/support/device';
import { strongLog, THREE_DAYS } from '@test/support/training-logs';
import { onTestFinished } from 'vitest';

export function fileOf(content: string, name = 'strong.csv') {
  const bytes = new TextEncoder().encode(content);

  return { name, size: bytes.length, read: async () => bytes };
}

/** An offline device with the Import screen's flow. */
export async function openImporter(server, account, options = {}) {
  const device = await startDevice(server.url, account, {
    online: false,
    ...options
  });
  const flow = createImportFlow(
    { ...device, userId: account.user.id },
    device.sync
  );
  const step = flow.steps.getState;

  async function preview(rows = THREE_DAYS, weightUnit = 'kg') {
    await flow.open(fileOf(strongLog(rows)));
    await flow.answer(step().file, { weightUnit });

    return step().preview;
  }

  onTestFinished(() => device.close());

  return {
    ...device,
    flow,
    step,
    preview,
    async importLog(rows?, weightUnit?) {
      await flow.confirm(await preview(rows, weightUnit));

      return step();
    }
  };
}
