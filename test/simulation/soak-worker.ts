import { openSimulator } from '@test/simulation/simulator';

// Plays each seed that soak.ts sends, and answers with the result.

const { addresses, options } = JSON.parse(process.env.SOAK);
const opened = openSimulator(addresses);

process.on('message', async (seed: number) => {
  process.send(await (await opened).run(seed, options));
});
process.on('disconnect', () => process.exit());
