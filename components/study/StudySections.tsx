import { YourKanjiCard } from "@/components/sets/YourKanjiCard";
import { StatRow, StatTile } from "@/components/ui/StatTile";
import { useHasSynced } from "@/hooks/useHasSynced";
import { formatCount, formatNumber } from "@/services/format";

import { FirstDayCard } from "./FirstDayCard";
import { KnownKanjiRow } from "./KnownKanjiRow";
import { NextLessonCard } from "./NextLessonCard";
import { PathEndCard } from "./PathEndCard";
import { PracticeSection } from "./PracticeSection";
import type { StudyHome } from "./useStudyHome";

/** Everything below today's session on Study home. */
export function StudySections({ streakLength, todayXp, nextLesson, isBeginner }: StudyHome) {
  const hasSynced = useHasSynced();
  return (
    <>
      {isBeginner && <FirstDayCard />}
      {hasSynced && (
        <StatRow>
          <StatTile
            icon="flame"
            iconColor="flame"
            label="Streak"
            value={formatCount(streakLength, "day")}
          />
          <StatTile
            icon="star"
            iconColor="gold"
            label="Today"
            value={`${formatNumber(todayXp)} XP`}
          />
        </StatRow>
      )}
      {nextLesson ? <NextLessonCard item={nextLesson} /> : <PathEndCard />}
      <PracticeSection />
      <YourKanjiCard>{!isBeginner && <KnownKanjiRow />}</YourKanjiCard>
    </>
  );
}
