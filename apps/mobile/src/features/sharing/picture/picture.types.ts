import type { Weight } from '@/theme/typefaces';

export interface Font {
  size: number;
  weight: Weight;
}

/** The width of one line, in pixels. */
export type Measure = (text: string, font: Font) => number;

/** One line. `x` is its left edge and `y` its baseline. */
interface TextShape extends Font {
  kind: 'text';
  text: string;
}

interface BoxShape {
  kind: 'box';
  width: number;
  height: number;
  radius: number;
}

/** SVG path data, scaled and then moved. Filled unless it has a `stroke` width. */
interface PathShape {
  kind: 'path';
  outline: string;
  scale: number;
  stroke?: number;
}

export type Shape = (TextShape | BoxShape | PathShape) & {
  x: number;
  y: number;
  color: string;
};

export interface Drawing {
  width: number;
  height: number;
  /** From the back to the front. */
  shapes: Shape[];
}

export interface Picture {
  png: Uint8Array<ArrayBuffer>;
  /** The same, as a data URI. */
  uri: string;
  aspectRatio: number;
}
