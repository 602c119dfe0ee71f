import { getSetKey, listSetItems } from "@sumizora/core";
import { router } from "expo-router";
import type { PropsWithChildren } from "react";

import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { formatNumber } from "@/services/format";
import { truncateText } from "@/services/truncate-text";

import { openSet } from "./open-set";
import { SetRow } from "./SetRow";
import { useQueuedSets, useSetScope } from "./useSetScope";

const MAX_EXCERPT_LENGTH = 11;

/** Study home's links to the learner's own sets. `children` are further rows. */
export function YourKanjiCard({ children }: PropsWithChildren) {
  const scope = useSetScope();
  const queuedSets = useQueuedSets();
  const trickyItems = listSetItems({ type: "tricky" }, scope);
  const trickyText = trickyItems.flatMap((item) => (item.hasFontGlyph ? item.id : [])).join(" ");

  return (
    <ListCard>
      {queuedSets.map((source) => (
        <SetRow key={getSetKey(source)} source={source} icon="flag-outline" />
      ))}
      {trickyItems.length > 0 && (
        <ListRow
          icon="extension-puzzle-outline"
          label="Tricky kanji"
          detail={truncateText(trickyText, MAX_EXCERPT_LENGTH)}
          onPress={() => openSet({ type: "tricky" })}
        />
      )}
      {scope.lists.size > 0 ? (
        <ListRow
          icon="list"
          label="Your lists"
          value={formatNumber(scope.lists.size)}
          onPress={() => router.push("/lists")}
        />
      ) : (
        <ListRow icon="list" label="Make a list" onPress={() => router.push("/edit-list")} />
      )}
      {children}
    </ListCard>
  );
}
