import { getDateOfEpochDay, getEpochDay, type Point, type SeriesPoint } from "@sumizora/core";
import { useState } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { useCardContentWidth } from "@/hooks/useCardContentWidth";
import { useTheme } from "@/hooks/useTheme";
import { formatDate } from "@/services/format-date";

import { AxisLabel } from "./AxisLabel";
import { CHART_HEIGHT, ChartGrid, getAxisMax, getPlotY, PLOT } from "./ChartGrid";
import { Readout } from "./Readout";
import { TouchArea } from "./TouchArea";

const MARKER_RADIUS = 5;
/** Beyond this span, the time axis shows months in place of days. */
const MAX_DAY_LABEL_SPAN = 180;

interface TimeChartProps {
  name: string;
  /** Oldest first. */
  points: readonly SeriesPoint[];
  formatValue: (value: number) => string;
  formatTick: (value: number) => string;
  /** Ticks are round multiples of this. */
  tickUnit?: number;
}

/** An area chart over time, with a readout of the touched point. */
export function TimeChart({ name, points, formatValue, formatTick, tickUnit = 1 }: TimeChartProps) {
  const { colors } = useTheme();
  const width = useCardContentWidth();
  const [touchedIndex, setTouchedIndex] = useState(Infinity);

  const days = points.map(({ endDate }) => getEpochDay(endDate));
  const firstDay = Math.min(...days);
  const daySpan = Math.max(...days) - firstDay;
  const axisMax = tickUnit * getAxisMax(Math.max(...points.map(({ value }) => value)) / tickUnit);

  function getPlotX(day: number): number {
    const fraction = daySpan === 0 ? 0.5 : (day - firstDay) / daySpan;
    return PLOT.left + fraction * (width - MARKER_RADIUS - PLOT.left);
  }

  const plottedPoints = points.map((point) => ({
    ...point,
    x: getPlotX(getEpochDay(point.endDate)),
    y: getPlotY(point.value, axisMax),
  }));
  const selectedIndex = Math.min(touchedIndex, points.length - 1);
  const selected = plottedPoints[selectedIndex];
  if (!selected) return null;

  const linePath = `M${plottedPoints.map(({ x, y }) => `${x} ${y}`).join("L")}`;
  const tickDays = new Set([firstDay, firstDay + Math.round(daySpan / 2), firstDay + daySpan]);

  function selectNearestPoint(touch: Point): void {
    const distances = plottedPoints.map(({ x }) => Math.abs(x - touch.x));
    setTouchedIndex(distances.indexOf(Math.min(...distances)));
  }

  return (
    <>
      <Readout
        chartName={name}
        value={formatValue(selected.value)}
        caption={formatPeriod(selected)}
        index={selectedIndex}
        count={points.length}
        onSelect={setTouchedIndex}
      />
      <TouchArea label={`Chart: ${name}`} onTouch={selectNearestPoint}>
        <Svg width={width} height={CHART_HEIGHT}>
          <ChartGrid width={width} axisMax={axisMax} formatTick={formatTick} />
          <Path
            d={`${linePath}V${PLOT.bottom}H${getPlotX(firstDay)}z`}
            fill={colors.accent}
            fillOpacity={0.14}
          />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Circle cx={selected.x} cy={selected.y} r={MARKER_RADIUS} fill={colors.accent} />
          {[...tickDays].map((day) => (
            <AxisLabel
              key={day}
              x={getPlotX(day)}
              y={CHART_HEIGHT - 4}
              textAnchor={getTickAnchor(day - firstDay, daySpan)}
            >
              {formatDate(
                getDateOfEpochDay(day),
                daySpan > MAX_DAY_LABEL_SPAN ? "MMM yyyy" : "d MMM",
              )}
            </AxisLabel>
          ))}
        </Svg>
      </TouchArea>
    </>
  );
}

/** Keeps the outer labels inside the chart. */
function getTickAnchor(dayOffset: number, daySpan: number) {
  if (daySpan > 0 && dayOffset === 0) return "start";
  return daySpan > 0 && dayOffset === daySpan ? "end" : "middle";
}

function formatPeriod({ startDate, endDate }: SeriesPoint): string {
  if (startDate === endDate) return formatDate(endDate);
  return `${formatDate(startDate, "d MMM")} to ${formatDate(endDate)}`;
}
