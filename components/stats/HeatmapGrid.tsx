import { DAYS_PER_WEEK, HEATMAP_WEEK_COUNT, type HeatmapCell, type Point } from "@sumizora/core";
import { clamp } from "react-native-reanimated";
import Svg, { Path, Rect } from "react-native-svg";

import { useCardContentWidth } from "@/hooks/useCardContentWidth";
import { useTheme } from "@/hooks/useTheme";
import { formatDate } from "@/services/format-date";

import { AxisLabel } from "./AxisLabel";
import { TouchArea } from "./TouchArea";

/** The year takes two grids, so that a phone shows all of it without scrolling. */
const COLUMN_COUNT = HEATMAP_WEEK_COUNT / 2;
export const CELLS_PER_GRID = COLUMN_COUNT * DAYS_PER_WEEK;

const MONTH_ROW_HEIGHT = 16;
const MONTH_LABEL_WIDTH = 22;

interface HeatmapGridProps {
  /** Consecutive days, starting on a Monday. */
  cells: readonly HeatmapCell[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function HeatmapGrid({ cells, selectedDate, onSelect }: HeatmapGridProps) {
  const { colors, heatmapColors } = useTheme();
  const width = useCardContentWidth();
  const pitch = width / COLUMN_COUNT;
  const placedCells = cells.map((cell, index) => ({
    ...cell,
    x: Math.floor(index / DAYS_PER_WEEK) * pitch,
    y: MONTH_ROW_HEIGHT + (index % DAYS_PER_WEEK) * pitch,
  }));
  const selectedCell = placedCells.find(({ date }) => date === selectedDate);
  const months = placedCells
    .filter(({ date }) => date.endsWith("-01"))
    .map(({ date, x }) => ({ name: formatDate(date, "MMM"), x }));

  function selectCellAt({ x, y }: Point): void {
    const column = Math.max(0, Math.floor(x / pitch));
    const row = clamp(Math.floor((y - MONTH_ROW_HEIGHT) / pitch), 0, DAYS_PER_WEEK - 1);
    const cell = cells[column * DAYS_PER_WEEK + row];
    if (cell) onSelect(cell.date);
  }

  // A small square with a thick, round-joined outline makes a rounded cell.
  const side = 0.4 * pitch;
  const inset = (pitch - side) / 2;
  const formatSquare = ({ x, y }: Point) => `M${x + inset} ${y + inset}h${side}v${side}h${-side}z`;

  return (
    <TouchArea
      label={`Reviews by day, ${months[0]?.name} to ${months.at(-1)?.name}`}
      onTouch={selectCellAt}
    >
      <Svg width={width} height={MONTH_ROW_HEIGHT + DAYS_PER_WEEK * pitch}>
        {months.map(({ name, x }) => (
          <AxisLabel key={name} x={Math.min(x, width - MONTH_LABEL_WIDTH)} y={10}>
            {name}
          </AxisLabel>
        ))}
        {heatmapColors.map((color, step) => (
          <Path
            key={color}
            d={placedCells
              .filter((cell) => cell.step === step)
              .map(formatSquare)
              .join("")}
            fill={color}
            stroke={color}
            strokeWidth={side}
            strokeLinejoin="round"
          />
        ))}
        {selectedCell && (
          <Rect
            x={selectedCell.x + 1}
            y={selectedCell.y + 1}
            width={pitch - 2}
            height={pitch - 2}
            rx={side / 2}
            fill="none"
            stroke={colors.text}
            strokeWidth={1.5}
          />
        )}
      </Svg>
    </TouchArea>
  );
}
