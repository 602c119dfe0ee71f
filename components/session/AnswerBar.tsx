import type { ReviewResult } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { COLUMN_STYLE, GAP } from "@/constants/layout";
import { useSettings } from "@/hooks/useSettings";
import { useStudyService } from "@/hooks/useStudyService";

import { type Action, ActionBar } from "./ActionBar";

interface AnswerBarProps {
  kind: "lesson" | "recall";
  isRevealed: boolean;
  getElapsedMs: () => number;
}

export function AnswerBar({ kind, isRevealed, getElapsedMs }: AnswerBarProps) {
  const { answerCard, answerLessonAndWrite, revealAnswer } = useStudyService();
  const { writingEnabled } = useSettings().settings;

  const createAnswer = (result: ReviewResult) => ({ result, durationMs: getElapsedMs() });
  const passCard = () => answerCard(createAnswer("pass"));
  const failCard = () => answerCard(createAnswer("fail"));

  function getActions(): Action[] {
    if (kind === "lesson") {
      return [
        {
          label: "Write it",
          variant: "secondary",
          icon: "brush",
          isHidden: !writingEnabled,
          onPress: () => answerLessonAndWrite(createAnswer("pass")),
        },
        { label: "Got it", keyName: "Space", onPress: passCard },
      ];
    }
    if (!isRevealed) return [{ label: "Show answer", keyName: "Space", onPress: revealAnswer }];
    return [
      { label: "Forgot", keyName: "1", variant: "danger", onPress: failCard },
      { label: "Knew it", keyName: "2", onPress: passCard },
    ];
  }

  return (
    <View style={styles.bar}>
      <ActionBar actions={getActions()} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...COLUMN_STYLE, gap: GAP, paddingTop: GAP },
});
