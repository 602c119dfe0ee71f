import {
  buildHeatmap,
  HEATMAP_STEP_MINIMUMS,
  type ActivityTotals,
  type Calendar,
} from "@sumizora/core";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { GAP } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { formatCount, formatDuration, formatNumber } from "@/services/format";
import { formatDate } from "@/services/format-date";

import { CELLS_PER_GRID, HeatmapGrid } from "./HeatmapGrid";
import { Readout } from "./Readout";

export function HeatmapCard({ calendar }: { calendar: Calendar }) {
  const { today, activityByDate } = calendar;
  const cells = buildHeatmap(calendar);
  const [touchedDate, setTouchedDate] = useState<string>();
  const selectedDate = touchedDate ?? today;
  const gridProps = { selectedDate, onSelect: setTouchedDate };

  return (
    <Card style={styles.card}>
      <Readout
        chartName="Activity"
        value={describeActivity(activityByDate.get(selectedDate))}
        caption={selectedDate === today ? "Today" : formatDate(selectedDate, "EEEE d MMM yyyy")}
        index={cells.findIndex(({ date }) => date === selectedDate)}
        count={cells.length}
        onSelect={(index) => setTouchedDate(cells[index]?.date)}
      />
      <HeatmapGrid cells={cells.slice(0, CELLS_PER_GRID)} {...gridProps} />
      <HeatmapGrid cells={cells.slice(CELLS_PER_GRID)} {...gridProps} />
      <HeatmapLegend />
    </Card>
  );
}

function HeatmapLegend() {
  const { heatmapColors } = useTheme();
  return (
    <View style={styles.legend}>
      {HEATMAP_STEP_MINIMUMS.map((minimum, step) => (
        <View key={minimum} style={styles.legendEntry}>
          <View style={[styles.swatch, { backgroundColor: heatmapColors[step] }]} />
          <AppText variant="caption" color="muted">
            {formatRange(minimum, HEATMAP_STEP_MINIMUMS[step + 1])}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function formatRange(minimum: number, nextMinimum: number | undefined): string {
  if (nextMinimum === undefined) return `${minimum}+`;
  return minimum === 0 ? "0" : `${minimum}–${nextMinimum - 1}`;
}

function describeActivity(activity: ActivityTotals | undefined): string {
  if (!activity) return "No reviews";
  const { reviews, xp, durationMs } = activity;
  return `${formatCount(reviews, "review")} · ${formatNumber(xp)} XP · ${formatDuration(durationMs)}`;
}

const styles = StyleSheet.create({
  card: { gap: GAP, paddingTop: GAP },
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: 2 },
  legendEntry: { flexDirection: "row", alignItems: "center", gap: 4 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
