import type { ComponentType } from 'react';

export interface ChartPoint {
  /** A plain date. */
  date: string;
  /** In the units shown, so that the axis lands on round numbers. */
  value: number;
}

/** A place in the plot, from 0 to 1 rightwards and upwards. */
export type Spot = { x: number; y: number };

export interface PlotProps {
  spots: Spot[];
  color: string;
  /** The margin that keeps a dot at the edge whole. */
  inset: number;
}

/** Has neither while the drawing code is on its way. */
export interface PlotState {
  Plot?: ComponentType<PlotProps>;
  /** There once loading has failed. */
  retry?(): void;
}
