import {
  getCatalogueIndex,
  getLearnedSeries,
  getSessionTimeSeries,
  MS_PER_MINUTE,
  type LevelProgress,
} from "@sumizora/core";

import { useProgress } from "@/hooks/useProgress";
import { useToday } from "@/hooks/useToday";
import { formatDuration, formatNumber } from "@/services/format";

import { ChartCard } from "./ChartCard";
import { RecallChart } from "./RecallChart";
import { TimeChart } from "./TimeChart";

/** The subscriber's three charts. */
export function Insights({ levels }: { levels: readonly LevelProgress[] }) {
  const { itemStates, days } = useProgress();
  const today = useToday();
  const learnedSeries = getLearnedSeries(getCatalogueIndex(), itemStates, today);
  const sessionSeries = getSessionTimeSeries(days, today);

  return (
    <>
      <ChartCard
        title="Kanji learned"
        hasData={learnedSeries.length > 0}
        emptyMessage="Learn your first kanji and this line starts to climb."
      >
        <TimeChart
          name="Kanji learned"
          points={learnedSeries}
          formatValue={(count) => `${formatNumber(count)} kanji in all`}
          formatTick={formatNumber}
        />
      </ChartCard>
      <ChartCard
        title="Recall rate by level"
        hasData={levels.some(({ recallRate }) => recallRate !== null)}
        emptyMessage="Answer a recall card to see how well each level sticks."
      >
        <RecallChart levels={levels} />
      </ChartCard>
      <ChartCard
        title="Time per session"
        hasData={sessionSeries.length > 0}
        emptyMessage="Study one session to see how long yours take."
      >
        <TimeChart
          name="Time per session"
          points={sessionSeries}
          formatValue={(durationMs) => `${formatDuration(durationMs)} a session`}
          formatTick={(durationMs) => `${durationMs / MS_PER_MINUTE} min`}
          tickUnit={MS_PER_MINUTE}
        />
      </ChartCard>
    </>
  );
}
