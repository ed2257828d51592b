const OWN_NUMBERING = /^(\d{1,2}[.)]|[-*•])\s+/;

/** The app numbers the steps, so numbers or bullets that were typed are dropped. */
export function stepsOf(instructions: string): string[] {
  return instructions
    .split('\n')
    .map(line => line.trim().replace(OWN_NUMBERING, ''))
    .filter(step => step !== '');
}
