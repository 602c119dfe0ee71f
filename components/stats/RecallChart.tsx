import type { LevelProgress, Point } from "@sumizora/core";
import { Fragment, useState } from "react";
import Svg, { Rect } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { useCardContentWidth } from "@/hooks/useCardContentWidth";
import { useTheme } from "@/hooks/useTheme";

import { AxisLabel } from "./AxisLabel";
import { CHART_HEIGHT, ChartGrid, getPlotY, PLOT } from "./ChartGrid";
import { TouchArea } from "./TouchArea";

const BAR_WIDTH_RATIO = 0.56;

/** A bar for each level's recall rate, with a readout of the touched bar. */
export function RecallChart({ levels }: { levels: readonly LevelProgress[] }) {
  const { colors } = useTheme();
  const width = useCardContentWidth();
  const [touchedLevel, setTouchedLevel] = useState<number>();
  const selected =
    levels.find(({ level }) => level === touchedLevel) ??
    levels.find(({ recallRate }) => recallRate !== null);
  const columnWidth = (width - PLOT.left) / levels.length;
  const barWidth = BAR_WIDTH_RATIO * columnWidth;

  function selectBarAt({ x }: Point): void {
    setTouchedLevel(levels[Math.floor((x - PLOT.left) / columnWidth)]?.level);
  }

  return (
    <>
      <AppText variant="calloutStrong">{selected && describeRecall(selected)}</AppText>
      <TouchArea label={`Chart: ${levels.map(describeRecall).join("; ")}`} onTouch={selectBarAt}>
        <Svg width={width} height={CHART_HEIGHT}>
          <ChartGrid width={width} axisMax={1} formatTick={formatPercent} />
          {levels.map(({ level, recallRate }, index) => {
            const centerX = PLOT.left + (index + 0.5) * columnWidth;
            const top = getPlotY(recallRate ?? 0, 1);
            return (
              <Fragment key={level}>
                <Rect
                  x={centerX - barWidth / 2}
                  y={top}
                  width={barWidth}
                  height={PLOT.bottom - top}
                  rx={5}
                  fill={colors.accent}
                  fillOpacity={level === selected?.level ? 1 : 0.45}
                />
                <AxisLabel x={centerX} y={CHART_HEIGHT - 4} textAnchor="middle">
                  {`N${level}`}
                </AxisLabel>
              </Fragment>
            );
          })}
        </Svg>
      </TouchArea>
    </>
  );
}

function describeRecall({ level, recallRate }: LevelProgress): string {
  return `N${level}: ${recallRate === null ? "no recall cards yet" : `${formatPercent(recallRate)} recalled`}`;
}

function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}
