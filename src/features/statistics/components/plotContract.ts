import type { ValueAxis } from '../chartAxes';

export const PLOT_HEIGHT = 128;

export type ChartPoint = {
  /** A month or a year. */
  key: string;
  y: number | null;
  /** The exact figure, in words. */
  text: string;
  /** A rounded one, for above a bar. */
  figure?: string;
  /** Drawn as an outline on top of the bar. */
  expected?: number;
  /** A bar that is only there to compare with. */
  faint?: boolean;
};

/** Each point has an equal slot, so the names under the plot line up with it. */
export type PlotProps = { points: ChartPoint[]; axis: ValueAxis; selectedKey?: string };

/** Where a bar's expected part starts and ends. */
export function expectedSpan({ y, expected = 0 }: ChartPoint) {
  const start = y && y * expected > 0 ? y : 0;
  return [start, start + expected] as const;
}
