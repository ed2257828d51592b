import { runCommand } from '@server/command';
import { runNightly } from '@server/jobs';

runCommand('nightly check', async context => ({
  missed: await runNightly(context)
}));
