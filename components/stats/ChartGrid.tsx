import { Fragment } from "react";
import { Line } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";

import { AxisLabel } from "./AxisLabel";

export const CHART_HEIGHT = 160;
/** The edges of the plot area within a chart. The axis labels lie outside it. */
export const PLOT = { left: 50, top: 10, bottom: 138 };

export function getPlotY(value: number, axisMax: number): number {
  return PLOT.bottom - (value / axisMax) * (PLOT.bottom - PLOT.top);
}

/** Returns a round number of at least `maxValue` whose half is a round whole number too. */
export function getAxisMax(maxValue: number): number {
  if (maxValue <= 10) return Math.max(2, 2 * Math.ceil(maxValue / 2));
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  return magnitude * Math.ceil(maxValue / magnitude);
}

interface ChartGridProps {
  width: number;
  axisMax: number;
  formatTick: (value: number) => string;
}

/** A chart's value axis and horizontal grid lines. */
export function ChartGrid({ width, axisMax, formatTick }: ChartGridProps) {
  const { colors } = useTheme();
  return [0, axisMax / 2, axisMax].map((tick) => {
    const y = getPlotY(tick, axisMax);
    return (
      <Fragment key={tick}>
        <Line x1={PLOT.left} x2={width} y1={y} y2={y} stroke={colors.hairline} strokeWidth={0.5} />
        <AxisLabel x={PLOT.left - 6} y={y + 4} textAnchor="end">
          {formatTick(tick)}
        </AxisLabel>
      </Fragment>
    );
  });
}
