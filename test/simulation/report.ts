import type { Result } from '@test/simulation/simulator';

export function totalsOf(results: Result[]) {
  const totals: Result['counts'] = {};

  for (const { counts } of results) {
    for (const [event, count] of Object.entries(counts)) {
      totals[event] = (totals[event] ?? 0) + count;
    }
  }

  return totals;
}

export function describeTotals(results: Result[]) {
  return Object.entries(totalsOf(results))
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([event, n]) => `${n.toLocaleString('en').padStart(9)}  ${event}`)
    .join('\n');
}

export function describeFailure({ seed, failure }: Result) {
  return [
    `Seed ${seed} fails. Shrunk ${failure.shrinks} times, its schedule is:`,
    ...failure.steps.map(step => `  ${JSON.stringify(step)}`),
    failure.problem,
    `Replay it with: npm run soak -- --seed ${seed} --count 1`
  ].join('\n');
}
