import { FileRefusal } from '@ironcue/domain/import/notices';
import { layoutOf, type Layout } from '@ironcue/domain/import/table/layout';
import Papa from 'papaparse';

export interface Header {
  layout: Layout;
  delimiter: string;
  /** Whether a space follows each delimiter. */
  spaced: boolean;
  line: number;
  /** Where the rows below it start in the text. */
  end: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_SEARCHED = 50;
const LONGEST = 4000;

/** A quoted cell is only seen as one right after its delimiter. */
export function withoutPadding(text: string): string {
  return text.replace(/("[^"]*")| {1,20}(?=")/g, '$1');
}

/** A spreadsheet that expects another delimiter saves each whole row as one cell. */
export function unwrapped(cells: string[], delimiter: string): string[] {
  const [only] = cells;

  return cells.length === 1 && only?.includes(delimiter) && !only.includes('\n')
    ? Papa.parse<string[]>(only, { delimiter }).data[0]!
    : cells;
}

function cellsOf(line: string, delimiter: string): string[] {
  const { data } = Papa.parse<string[]>(
    withoutPadding(line.slice(0, LONGEST)),
    { delimiter }
  );

  return unwrapped(data[0] ?? [], delimiter).map(cell => cell.trim());
}

/** Looks past a title or any other lines above the table. */
export function findHeader(text: string): Header {
  const lines = text.split('\n', LINES_SEARCHED);
  let end = 0;

  for (const [index, line] of lines.entries()) {
    const below = lines.slice(index + 1).find(each => /\d/.test(each)) ?? '';

    end += line.length + 1;

    for (const mark of DELIMITERS.filter(each => line.includes(each))) {
      const layout = layoutOf(cellsOf(line, mark), cellsOf(below, mark));

      if (layout) {
        const spaced = line.includes(`${mark} `);

        return { layout, delimiter: mark, spaced, line: index + 1, end };
      }
    }
  }

  if (text.trim() === '') {
    throw new FileRefusal('empty');
  }

  throw new FileRefusal(text.includes('\0') ? 'not_utf8' : 'not_a_log');
}
