import { router } from "expo-router";

import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { StatRow, StatTile } from "@/components/ui/StatTile";
import { formatCount, formatNumber } from "@/services/format";

import { NextLessonCard } from "./NextLessonCard";
import { PathEndCard } from "./PathEndCard";
import type { StudyHome } from "./useStudyHome";

/** Everything below today's session on Study home. */
export function StudySections(home: StudyHome) {
  const { streakLength, todayXp, nextLesson, canStrengthen, mainAction, startSession } = home;

  return (
    <>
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
      <Section title={nextLesson ? "Next on your path" : "Your path"}>
        {nextLesson ? <NextLessonCard item={nextLesson} /> : <PathEndCard />}
      </Section>
      <ListCard>
        {canStrengthen && !home.isRestoring && mainAction !== "strengthen" && (
          <ListRow
            icon="refresh"
            label="Strengthen"
            aria-label="Strengthen"
            detail="A session with no new lessons"
            onPress={() => startSession("strengthen")}
          />
        )}
        <ListRow
          icon="checkmark-done"
          label="I already know some kanji"
          detail="Mark a whole level, or paste a list"
          onPress={() => router.push("/known")}
        />
      </ListCard>
    </>
  );
}
