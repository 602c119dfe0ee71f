import type { Kanji } from "@sumizora/core";

import { TextButton } from "@/components/ui/TextButton";
import { useForegroundTimer } from "@/hooks/useForegroundTimer";
import { useSettings } from "@/hooks/useSettings";
import { useStudyScope } from "@/hooks/useStudyScope";
import { useUserServices } from "@/hooks/useUserServices";

import type { Action } from "./ActionBar";
import { CardLayout } from "./CardLayout";
import { LessonContent } from "./LessonContent";
import { openItemSheet } from "./open-item-sheet";

const READINGS_NOTE =
  "Kun is how a kanji is read alone, and on is how it’s usually read in longer words.";

export function LessonCard({ kanji }: { kanji: Kanji }) {
  const { answerCard, answerLessonAndWrite, markCardKnown } = useUserServices().study;
  const { writingEnabled } = useSettings().settings;
  const { catalogue, itemStates } = useStudyScope();
  const getElapsedMs = useForegroundTimer();

  const hasStudiedKanji = catalogue.items.some(
    ({ id, isRadical }) => !isRadical && (itemStates.get(id)?.reviews ?? 0) > 0,
  );
  const actions: Action[] = [
    {
      label: "Write it",
      variant: "secondary",
      icon: "brush",
      isHidden: !writingEnabled,
      onPress: () => answerLessonAndWrite({ result: "pass", durationMs: getElapsedMs() }),
    },
    {
      label: "Got it",
      keyName: "Space",
      onPress: () => answerCard({ result: "pass", durationMs: getElapsedMs() }),
    },
  ];

  return (
    <CardLayout
      actions={actions}
      note={hasStudiedKanji || kanji.isRadical ? undefined : READINGS_NOTE}
    >
      <LessonContent
        kanji={kanji}
        caption={kanji.isRadical ? "New part" : "New kanji"}
        onPressPart={openItemSheet}
      />
      <TextButton label="I already know this" onPress={() => markCardKnown(getElapsedMs())} />
    </CardLayout>
  );
}
