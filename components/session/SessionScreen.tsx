import { router, useFocusEffect } from "expo-router";
import { useCallback, useEffect } from "react";

import { FullScreen } from "@/components/ui/FullScreen";
import { useStudyService, useStudyState } from "@/hooks/useStudyService";
import { navigateBack } from "@/services/navigation";
import { getCurrentCard } from "@/services/study/session-state";

import { CardStack } from "./CardStack";
import { SessionHeader } from "./SessionHeader";
import { SummaryView } from "./SummaryView";

export function SessionScreen() {
  const { resumeSession } = useStudyService();
  const session = useStudyState((state) => state.session);

  const card = session && getCurrentCard(session);
  const hasSummary = session !== null && !card && session.reviews.length > 0;
  const isEmpty = !card && !hasSummary;

  useEffect(resumeSession, [resumeSession]);
  useFocusEffect(
    useCallback(() => {
      if (isEmpty) navigateBack();
    }, [isEmpty]),
  );

  if (hasSummary) return <SummaryView reviews={session.reviews} onOpenItem={openItemSheet} />;
  if (!card) return null;
  return (
    <FullScreen>
      <SessionHeader cardIndex={session.cardIndex} cardCount={session.cards.length} />
      <CardStack session={session} onOpenItem={openItemSheet} />
    </FullScreen>
  );
}

function openItemSheet(id: string): void {
  router.push({ pathname: "/item/[id]", params: { id } });
}
