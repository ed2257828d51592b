import { FileRefusal } from '@ironcue/domain/import/notices';
import type { Pace } from '@ironcue/domain/import/reading.types';
import {
  findHeader,
  unwrapped,
  withoutPadding
} from '@ironcue/domain/import/table/header';
import type { Layout } from '@ironcue/domain/import/table/layout';
import Papa from 'papaparse';

export interface RowSink {
  add(cells: string[], line: number): void;
}

const SLICE_BYTES = 64 * 1024;
// No row is this long unless a quotation mark was left open.
const LONGEST_ROW = 4 * SLICE_BYTES;

/** The text a slice at a time, with every kind of line ending as `\n`. */
function* slicesOf(bytes: Uint8Array): Generator<[string, number]> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let start = 0;

  while (start < bytes.length) {
    let end = Math.min(start + SLICE_BYTES, bytes.length);
    let text: string;

    if (bytes[end - 1] === 13 && bytes[end] === 10) {
      end += 1;
    }

    try {
      text = decoder.decode(bytes.subarray(start, end), {
        stream: end < bytes.length
      });
    } catch {
      throw new FileRefusal('not_utf8');
    }

    // Files joined end to end have a byte-order mark in the middle.
    yield [
      text.replace(/\r\n?/g, '\n').replaceAll('\ufeff', ''),
      end / bytes.length
    ];
    start = end;
  }
}

function linesBetween(text: string, start: number, end: number): number {
  let lines = 1;

  for (
    let at = text.indexOf('\n', start);
    at !== -1 && at < end - 1;
    at = text.indexOf('\n', at + 1)
  ) {
    lines += 1;
  }

  return lines;
}

/** Hands each row below the header to the sink that `open` makes for it. */
export async function readTable<Sink extends RowSink>(
  bytes: Uint8Array,
  open: (layout: Layout) => Sink,
  pace?: Pace
): Promise<Sink> {
  const [[head] = ['']] = slicesOf(bytes);
  const header = findHeader(head);
  const sink = open(header.layout);
  let line = header.line + 1;
  let text = '';
  let start = header.end;

  for (const [slice, done] of slicesOf(bytes)) {
    const rows: Papa.ParseStepResult<string[]>[] = [];

    text = (text + slice).slice(start);
    text = header.spaced ? withoutPadding(text) : text;
    start = 0;
    Papa.parse<string[]>(text, {
      delimiter: header.delimiter,
      newline: '\n',
      step: row => rows.push(row)
    });

    // The last row may go on in the next slice.
    for (const { data, errors, meta } of done < 1 ? rows.slice(0, -1) : rows) {
      const lines = linesBetween(text, start, meta.cursor);

      if (errors.length > 0 && lines > 1) {
        throw new FileRefusal('broken_quotes', { line });
      }

      sink.add(unwrapped(data, header.delimiter), line);
      line += lines;
      start = meta.cursor;
    }

    if (text.length - start > LONGEST_ROW) {
      throw new FileRefusal('broken_quotes', { line });
    }

    await pace?.(done);
  }

  return sink;
}
