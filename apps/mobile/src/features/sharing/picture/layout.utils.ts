import { exercisesBand } from '@/features/sharing/picture/exercises-band.utils';
import { wrapped } from '@/features/sharing/picture/fit-text.utils';
import {
  MARGIN,
  penOf,
  WIDTH,
  type Band,
  type Palette,
  type Pen,
  type Style
} from '@/features/sharing/picture/pen.utils';
import type {
  Drawing,
  Measure,
  Shape
} from '@/features/sharing/picture/picture.types';
import { totalsBand } from '@/features/sharing/picture/totals-band.utils';
import type { Recap } from '@/features/sharing/recap.utils';
import { t } from 'i18next';

const GAP = 44;

const BRAND: Style = { size: 36, weight: 'bold', tone: 'ink' };
const DATE: Style = { size: 30, weight: 'regular', tone: 'quiet' };
const TITLE: Style = { size: 88, weight: 'bold', tone: 'ink' };
const LONG_TITLE: Style = { ...TITLE, size: 64 };

/** The app's icon, drawn in a square of 1024. */
const MARK = [
  { stroke: 56, outline: 'M168 432v160M856 432v160' },
  { stroke: 76, outline: 'M264 342v340M760 342v340' },
  { stroke: 72, outline: 'm388 524 84 84 164-188' }
];
const MARK_SIZE = 64;

function brandBand({ date }: Recap, pen: Pen): Band {
  const square = { x: MARGIN, y: 0, width: MARK_SIZE, height: MARK_SIZE };
  const strokes = MARK.map((part): Shape => ({
    kind: 'path',
    ...part,
    x: MARGIN,
    y: 0,
    scale: MARK_SIZE / 1024,
    color: pen.palette['on-ember']
  }));

  return {
    height: MARK_SIZE,
    shapes: [
      pen.box(square, 'ember', 16),
      ...strokes,
      pen.text(t('sharing.brand'), MARGIN + MARK_SIZE + 18, 45, BRAND),
      pen.text(date, WIDTH - MARGIN - pen.measure(date, DATE), 44, DATE)
    ]
  };
}

function titleBand({ name }: Recap, pen: Pen): Band {
  const fitsIn = (style: Style) => (line: string) =>
    pen.measure(line, style) <= WIDTH - 2 * MARGIN;
  const style = fitsIn(TITLE)(name) ? TITLE : LONG_TITLE;
  const lines = wrapped(name, fitsIn(style));
  const leading = Math.round(style.size * 1.2);

  return {
    height: lines.length * leading,
    shapes: lines.map((line, index) =>
      pen.text(line, MARGIN, (index + 1) * leading - 10, style)
    )
  };
}

export function layOut(
  recap: Recap,
  palette: Palette,
  measure: Measure
): Drawing {
  const pen = penOf(palette, measure);
  const bands = [
    brandBand,
    titleBand,
    totalsBand,
    ...(recap.exercises.length > 0 ? [exercisesBand] : [])
  ].map(band => band(recap, pen));
  const shapes: Shape[] = [];
  let top = MARGIN;

  for (const band of bands) {
    shapes.push(...band.shapes.map(shape => ({ ...shape, y: shape.y + top })));
    top += band.height + GAP;
  }

  const size = { width: WIDTH, height: top - GAP + MARGIN };

  return {
    ...size,
    shapes: [pen.box({ x: 0, y: 0, ...size }, 'page'), ...shapes]
  };
}
