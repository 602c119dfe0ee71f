import { getCurrentCard } from "@sumizora/core";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect } from "react";

import { CataloguePending } from "@/components/kanji/CataloguePending";
import { FullScreen } from "@/components/ui/FullScreen";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useStudyState } from "@/hooks/useStudyState";
import { useUserServices } from "@/hooks/useUserServices";
import { navigateBack } from "@/services/navigation";

import { CurrentCard } from "./CurrentCard";
import { SessionHeader } from "./SessionHeader";
import { SummaryView } from "./SummaryView";

export function SessionScreen() {
  const { resumeSession } = useUserServices().study;
  const session = useStudyState((state) => state.session);
  const catalogue = useCatalogue();

  const card = session && getCurrentCard(session);
  const kanji = card && catalogue?.itemsById.get(card.kanjiId);
  const hasSummary = session !== null && !card && session.reviews.length > 0;
  const isEmpty = !card && !hasSummary;

  useEffect(resumeSession, [resumeSession]);
  useFocusEffect(
    useCallback(() => {
      if (isEmpty) navigateBack();
    }, [isEmpty]),
  );

  if (hasSummary) return <SummaryView session={session} />;
  if (!card) return null;
  return (
    <FullScreen>
      <SessionHeader session={session} />
      {kanji ? (
        <CurrentCard
          key={`${session.id}:${session.cardIndex}:${kanji.id}`}
          card={card}
          kanji={kanji}
        />
      ) : (
        <CataloguePending />
      )}
    </FullScreen>
  );
}
