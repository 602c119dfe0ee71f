import { countSkills, getCatalogueIndex, getLevelProgress } from "@sumizora/core";

import { FirstSyncGate } from "@/components/sync/FirstSyncGate";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StatRow, StatTile } from "@/components/ui/StatTile";
import { useAccess } from "@/hooks/useAccess";
import { useCalendar } from "@/hooks/useCalendar";
import { useProgress } from "@/hooks/useProgress";
import { formatCount, formatDuration, formatNumber } from "@/services/format";

import { HeatmapCard } from "./HeatmapCard";
import { Insights } from "./Insights";
import { LevelsCard } from "./LevelsCard";
import { LockedInsights } from "./LockedInsights";

export function StatsScreen() {
  const progress = useProgress();
  const calendar = useCalendar();
  const { streak } = calendar;
  const { writableKanjiCount, readableWordCount } = countSkills(progress);
  const { reviews, xp, durationMs } = progress.totals;
  const levels = getLevelProgress(getCatalogueIndex(), progress.itemStates);
  const { access } = useAccess();

  return (
    <Screen title="Stats">
      <FirstSyncGate>
        <StatRow>
          <StatTile
            icon="flame"
            iconColor="flame"
            label="Streak"
            value={formatCount(streak.current, "day")}
          />
          <StatTile
            icon="trophy"
            iconColor="gold"
            label="Longest"
            value={formatCount(streak.longest, "day")}
          />
        </StatRow>
        <StatRow>
          <StatTile
            icon="time"
            iconColor="violet"
            label="Time"
            value={formatDuration(durationMs)}
          />
          <StatTile
            icon="albums"
            iconColor="accent"
            label="Reviews"
            value={formatNumber(reviews)}
          />
          <StatTile icon="star" iconColor="gold" label="XP" value={formatNumber(xp)} />
        </StatRow>
        <HeatmapCard calendar={calendar} />
        <Section title="Skills">
          <StatRow>
            <StatTile
              icon="brush"
              iconColor="accent"
              label="You can write"
              value={`${formatNumber(writableKanjiCount)} kanji`}
            />
            <StatTile
              icon="chatbubble"
              iconColor="violet"
              label="You can read"
              value={formatCount(readableWordCount, "word")}
            />
          </StatRow>
        </Section>
        <Section title="Levels">
          <LevelsCard levels={levels} />
        </Section>

        <Section title="Insights">
          {access === "subscribed" ? <Insights levels={levels} /> : <LockedInsights />}
        </Section>
      </FirstSyncGate>
    </Screen>
  );
}
