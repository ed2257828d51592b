type Fits = (text: string) => boolean;

// What a reader sees as one character: a flag, or a letter or emoji with its
// marks and whatever is joined to it. Hermes has no Intl.Segmenter.
const CHARACTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]|\u200d.)*/gu;

function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function longestStart(text: string, fits: Fits): string {
  let start = '';

  for (const character of text.match(CHARACTER) ?? []) {
    if (!fits(start + character)) {
      break;
    }

    start += character;
  }

  return start;
}

/** One line, with an ellipsis if the text is too long. */
export function clipped(text: string, fits: Fits): string {
  const line = oneLine(text);

  return fits(line)
    ? line
    : `${longestStart(line, start => fits(`${start}…`)).trimEnd()}…`;
}

/** One or two lines, broken at a space if the first line's second half has one. */
export function wrapped(text: string, fits: Fits): string[] {
  const line = oneLine(text);

  if (fits(line)) {
    return [line];
  }

  const { length } = longestStart(line, fits);
  const space = line.lastIndexOf(' ', length);
  const end = space > length / 2 ? space : length;

  return [line.slice(0, end), clipped(line.slice(end), fits)];
}
