import type { CardOfKind, Word } from "@sumizora/core";

import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useForegroundTimer } from "@/hooks/useForegroundTimer";
import { useUserServices } from "@/hooks/useUserServices";

import { CardLayout } from "./CardLayout";
import { FigureCard } from "./FigureCard";
import { useRecallActions } from "./useRecallActions";
import { WordAnswer } from "./WordAnswer";
import { WordFigure } from "./WordFigure";

const QUESTION = "How is it read?";

export function WordCard({ card }: { card: CardOfKind<"word-lesson" | "word-recall"> }) {
  const word = useCatalogue()?.wordsById.get(card.wordId);
  if (!word) return <RemovedWordCard />;
  if (card.kind === "word-lesson") return <WordLessonCard word={word} />;
  return <WordRecallCard card={card} word={word} />;
}

function WordLessonCard({ word }: { word: Word }) {
  const { answerCard } = useUserServices().study;
  const getElapsedMs = useForegroundTimer();
  const completeLesson = () => answerCard({ result: "pass", durationMs: getElapsedMs() });
  return (
    <CardLayout actions={[{ label: "Got it", keyName: "Space", onPress: completeLesson }]}>
      <WordAnswer word={word} caption="New word" badge="Word" />
    </CardLayout>
  );
}

function WordRecallCard({ card, word }: { card: CardOfKind<"word-recall">; word: Word }) {
  const { isRevealed, actions } = useRecallActions(card);
  const badge = card.role === "repeat" ? "Once more" : "Word";
  const isHomograph = useCatalogue()?.words.some(
    ({ id, text }) => text === word.text && id !== word.id,
  );
  useAnnouncement(isRevealed ? `${word.reading}, ${word.gloss}` : undefined);
  return (
    <CardLayout actions={actions}>
      {isRevealed ? (
        <WordAnswer word={word} caption={QUESTION} badge={badge} />
      ) : (
        <FigureCard caption={QUESTION} badge={badge} isExpanded>
          <WordFigure word={word} isPlain />
          {isHomograph && (
            <AppText color="muted" align="center">{`When it means “${word.gloss}”`}</AppText>
          )}
        </FigureCard>
      )}
    </CardLayout>
  );
}

/** An app update can remove a word from the dataset while a session is open. */
function RemovedWordCard() {
  const { leaveCard } = useUserServices().study;
  return (
    <CardLayout actions={[{ label: "Continue", keyName: "Space", onPress: () => leaveCard(0) }]}>
      <EmptyState
        icon="chatbubble-outline"
        title="This word has left the course"
        message="Continue to the next card."
      />
    </CardLayout>
  );
}
