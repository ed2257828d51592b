import { FIGURES, FRAME, SIDES } from '@/features/library/body/figure.data';
import {
  LABEL,
  MARGIN,
  WIDTH,
  type Band,
  type Pen,
  type Style
} from '@/features/sharing/picture/pen.utils';
import type { Shape } from '@/features/sharing/picture/picture.types';
import type { Recap } from '@/features/sharing/recap.utils';

const HEIGHT = 440;
const SCALE = HEIGHT / FRAME.height;
const FIGURE_WIDTH = FRAME.width * SCALE;
const FIGURES_LEFT = WIDTH - MARGIN - 2 * FIGURE_WIDTH;
const COLUMN = FIGURES_LEFT - MARGIN - 24;

/** Where each total goes: one large, and two beneath it. */
const PLACES = [
  { left: 0, top: 0, size: 104, width: COLUMN },
  { left: 0, top: 180, size: 56, width: 280 },
  { left: 320, top: 180, size: 56, width: COLUMN - 320 }
];
const BESTS: Style = { size: 32, weight: 'semibold', tone: 'on-ember' };
const HALF_OPAQUE = '73';

function figuresOf({ muscles }: Recap, { palette }: Pen): Shape[] {
  const colours = {
    primary: palette.ember,
    secondary: palette.ember + HALF_OPAQUE,
    rested: palette.line
  };

  return SIDES.flatMap((side, index) => {
    const { viewBox, shapes } = FIGURES[side];

    return shapes.map(({ muscle, outline }) => ({
      kind: 'path',
      outline,
      scale: SCALE,
      x: FIGURES_LEFT + index * FIGURE_WIDTH - parseFloat(viewBox) * SCALE,
      y: -FRAME.top * SCALE,
      color: colours[(muscle && muscles[muscle]) ?? 'rested']
    }));
  });
}

function bestsOf(text: string, y: number, pen: Pen): Shape[] {
  const width = pen.measure(text, BESTS) + 56;

  return [
    pen.box({ x: MARGIN, y, width, height: 64 }, 'ember', 32),
    pen.text(text, MARGIN + 28, y + 43, BESTS)
  ];
}

/** The totals and new bests, beside the muscles that were worked. */
export function totalsBand(recap: Recap, pen: Pen): Band {
  const { totals, bests } = recap;
  const totalsHeight = totals.length > 1 ? 270 : 130;
  const textHeight = totalsHeight + (bests ? 112 : 0);
  const withFigures = Object.keys(recap.muscles).length > 0;
  const height = withFigures ? HEIGHT : textHeight;
  const start = (height - textHeight) / 2;
  const texts = totals.flatMap(({ label, value }, index) => {
    const { left, top, size, width } = PLACES[index]!;
    const style: Style = { size, weight: 'bold', tone: 'ink' };
    const shrink = Math.min(1, width / pen.measure(value, style));

    return [
      pen.text(label.toUpperCase(), MARGIN + left, start + top + 22, LABEL),
      pen.text(value, MARGIN + left, start + top + 42 + size * 0.8, {
        ...style,
        size: size * shrink
      })
    ];
  });

  return {
    height,
    shapes: [
      ...texts,
      ...(bests ? bestsOf(bests, start + totalsHeight + 48, pen) : []),
      ...(withFigures ? figuresOf(recap, pen) : [])
    ]
  };
}
