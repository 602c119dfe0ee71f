import { getTrickyReason } from "@sumizora/core";

import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { useProgress } from "@/hooks/useProgress";

import { openSet } from "./open-set";

/** Says on a kanji's page why it is among the tricky ones. */
export function TrickyNotice({ kanjiId }: { kanjiId: string }) {
  const state = useProgress().itemStates.get(kanjiId);
  const reason = getTrickyReason(state);
  if (!state || !reason) return null;

  const explanations = {
    meaning: `Its meaning has slipped ${state.lapses} times. A story of your own often helps.`,
    "look-alike": `You’ve written ${state.mistakenForIds.join(" and ")} in its place.`,
    writing: `Its writing has slipped ${state.writing?.lapses} times. Try naming its parts as you write.`,
  };
  return (
    <ListCard>
      <ListRow
        icon="extension-puzzle-outline"
        label="One of your tricky kanji"
        detail={explanations[reason]}
        onPress={() => openSet({ type: "tricky" })}
      />
    </ListCard>
  );
}
