import { getNextLesson, getStreak, type Review, summarizeSession } from "@sumizora/core";
import { useMemo } from "react";

import { SessionSky } from "@/components/sky/SessionSky";
import { SkyScreen } from "@/components/sky/SkyScreen";
import { PathEndCard } from "@/components/study/PathEndCard";
import { IconButton } from "@/components/ui/IconButton";
import { StatRow, StatTile } from "@/components/ui/StatTile";
import { GUTTER } from "@/constants/layout";
import { useProgress } from "@/hooks/useProgress";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { useStudyScope } from "@/hooks/useStudyScope";
import { useStudyService, useStudyState } from "@/hooks/useStudyService";
import { useToday } from "@/hooks/useToday";
import { formatCount } from "@/services/format";
import { navigateBack } from "@/services/navigation";

import { type Action, ActionBar } from "./ActionBar";
import { SummaryItems } from "./SummaryItems";

interface SummaryViewProps {
  reviews: readonly Review[];
  onOpenItem: (id: string) => void;
}

export function SummaryView({ reviews, onOpenItem }: SummaryViewProps) {
  const { startPracticeRound } = useStudyService();
  const scope = useStudyScope();
  const streakLength = getStreak(useProgress(), useToday()).current;
  const summary = useMemo(() => summarizeSession(reviews), [reviews]);
  const { itemIds, newIds, forgottenIds, xp, durationMs } = summary;
  const hasNewItems = newIds.length > 0;
  const practiceIds = [...newIds, ...forgottenIds];

  const actions: Action[] = [
    {
      label: "Practise these",
      variant: "secondary",
      isHidden: practiceIds.length === 0,
      onPress: () => startPracticeRound(practiceIds),
    },
    { label: "Done", keyName: "Space", onPress: navigateBack },
  ];

  return (
    <>
      <SkyScreen
        backdrop={<SessionSky kanjiIds={hasNewItems ? newIds : itemIds} />}
        title={hasNewItems ? formatCount(newIds.length, "new star") : "Nicely done"}
        subtitle={streakLength > 0 ? `Day ${streakLength} of your streak` : undefined}
        footer={<ActionBar actions={actions} />}
      >
        <StatRow>
          <StatTile icon="albums" iconColor="accent" label="Items" value={`${itemIds.length}`} />
          <StatTile icon="star" iconColor="gold" label="XP" value={`+${xp}`} />
          <StatTile icon="time" iconColor="violet" label="Time" value={formatTimer(durationMs)} />
        </StatRow>
        {hasNewItems && !getNextLesson(scope) && <PathEndCard />}
        <SummaryItems summary={summary} onOpenItem={onOpenItem} />
      </SkyScreen>
      <FloatingUndoButton />
    </>
  );
}

/** Stays where the session header had it, for the last card's grade. */
function FloatingUndoButton() {
  const { undoAnswer } = useStudyService();
  const canUndo = useStudyState(({ undoTarget }) => undoTarget !== null);
  const { top, right } = useScreenInsets();
  if (!canUndo) return null;
  return (
    <IconButton
      icon="arrow-undo"
      label="Undo"
      color="skyText"
      background="skyControlSelected"
      onPress={undoAnswer}
      style={{ position: "absolute", top, right: right + GUTTER }}
    />
  );
}

/** Formats `durationMs` as m:ss. */
function formatTimer(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
