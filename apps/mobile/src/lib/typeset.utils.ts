const NO_BREAK = '\u00a0';

/** Text of up to this many characters seldom wraps, and must be free to in a narrow cell. */
const SHORT = 24;

const TIGHT_SPACES = /\d [a-z]| × /gi;

// The typeface pulls digits so close to a dot that "set 1 · 100 kg" reads as a decimal.
export const OPEN_DOT = `${NO_BREAK}${NO_BREAK}·${NO_BREAK} `;

/** Keeps a number on one line with its unit. Only for drawing: labels, exports and shared text stay plain. */
export function typeset(text: string): string {
  return text.length <= SHORT && !text.includes('·')
    ? text
    : text
        .replace(TIGHT_SPACES, found => found.replaceAll(' ', NO_BREAK))
        .replaceAll(' · ', OPEN_DOT);
}
