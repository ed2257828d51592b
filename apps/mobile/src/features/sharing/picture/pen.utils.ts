import type {
  Font,
  Measure,
  Shape
} from '@/features/sharing/picture/picture.types';
import type colors from '@/theme/colors.json';

export const WIDTH = 1080;
export const MARGIN = 72;

export type Palette = typeof colors.light;

export interface Style extends Font {
  tone: keyof Palette;
}

interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Pen {
  palette: Palette;
  measure: Measure;
  text(text: string, x: number, baseline: number, style: Style): Shape;
  box(area: Area, tone: keyof Palette, radius?: number): Shape;
}

export const LABEL: Style = { size: 26, weight: 'medium', tone: 'quiet' };

export function penOf(palette: Palette, measure: Measure): Pen {
  return {
    palette,
    measure,
    text: (text, x, y, { tone, ...font }) => ({
      kind: 'text',
      text,
      x,
      y,
      color: palette[tone],
      ...font
    }),
    box: (area, tone, radius = 0) => ({
      kind: 'box',
      ...area,
      radius,
      color: palette[tone]
    })
  };
}

/** A strip of the picture, as wide as the whole. Its shapes count from its own top. */
export interface Band {
  height: number;
  shapes: Shape[];
}
