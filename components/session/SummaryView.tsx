import {
  getNextLesson,
  listGainedWords,
  selectRoundWords,
  summarizeSession,
  type StudySession,
} from "@sumizora/core";

import { ReminderOffer } from "@/components/reminder/ReminderCard";
import { SessionSky } from "@/components/sky/SessionSky";
import { SkyScreen } from "@/components/sky/SkyScreen";
import { PathEndCard } from "@/components/study/PathEndCard";
import { IconButton } from "@/components/ui/IconButton";
import { StatRow, StatTile } from "@/components/ui/StatTile";
import { GUTTER } from "@/constants/layout";
import { useCalendar, useNow } from "@/hooks/useCalendar";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { useWordScope } from "@/hooks/useStudyScope";
import { useStudyState } from "@/hooks/useStudyState";
import { useUserServices } from "@/hooks/useUserServices";
import { formatCount } from "@/services/format";
import { navigateBack } from "@/services/navigation";

import { type Action, ActionBar } from "./ActionBar";
import { SummaryItems } from "./SummaryItems";
import { SummaryWords } from "./SummaryWords";

export function SummaryView({ session }: { session: StudySession }) {
  const { startWordRound } = useUserServices().study;
  const scope = useWordScope();
  const now = useNow();
  const { streak, today } = useCalendar();

  const summary = summarizeSession(session);
  const { itemIds, newIds, wordIds, forgottenWordIds, countsForStreak, xp, durationMs } = summary;
  const hasNewItems = newIds.length > 0;
  const studiedWords = scope.words.filter(({ id }) => wordIds.includes(id));
  const reviewedIds = [...itemIds, ...studiedWords.flatMap(({ kanjiIds }) => kanjiIds)];
  const forgottenWords = studiedWords.filter(({ id }) => forgottenWordIds.includes(id));
  const nextWords = selectRoundWords({ ...scope, now, today });
  const hasNewWords = nextWords.some(({ id }) => !scope.wordStates.has(id));

  const actions: Action[] = [
    {
      label: hasNewWords ? "Read words" : "Review words",
      variant: "secondary",
      isHidden: nextWords.length === 0,
      onPress: () => startWordRound(scope.words),
    },
    { label: "Done", keyName: "Space", onPress: navigateBack },
  ];

  return (
    <>
      <SkyScreen
        backdrop={<SessionSky kanjiIds={hasNewItems ? newIds : reviewedIds} />}
        title={hasNewItems ? formatCount(newIds.length, "new star") : "Nicely done"}
        subtitle={
          countsForStreak && streak.current > 0 ? `Day ${streak.current} of your streak` : undefined
        }
        footer={<ActionBar actions={actions} />}
      >
        <StatRow>
          <StatTile
            icon="albums"
            iconColor="accent"
            label="Items"
            value={`${itemIds.length + wordIds.length}`}
          />
          <StatTile icon="star" iconColor="gold" label="XP" value={`+${xp}`} />
          <StatTile icon="time" iconColor="violet" label="Time" value={formatTimer(durationMs)} />
        </StatRow>
        <ReminderOffer />
        {hasNewItems && !getNextLesson(scope) && <PathEndCard />}
        <SummaryWords title="You can now read" words={listGainedWords(newIds, scope)} />
        <SummaryWords title="Words in this round" words={studiedWords} />
        <SummaryWords title="Worth another look" words={forgottenWords} />
        <SummaryItems summary={summary} />
      </SkyScreen>
      <FloatingUndoButton />
    </>
  );
}

/** Stays where the session header had it, for the last card's grade. */
function FloatingUndoButton() {
  const { undoAnswer } = useUserServices().study;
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
  const seconds = Math.ceil(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
