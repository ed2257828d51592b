import { readdirSync, readFileSync } from 'node:fs';

/** By file name. */
export function fixturesOf(kind: string) {
  return new Map(
    readdirSync('test/formats')
      .filter(name => name.startsWith(`${kind}-`) && name.endsWith('.json'))
      .map(name => [
        name,
        JSON.parse(readFileSync(`test/formats/${name}`, 'utf8'))
      ])
  );
}
