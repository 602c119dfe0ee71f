import { getKanjiStatus, listSetItems } from "@sumizora/core";
import { router } from "expo-router";
import type { PropsWithChildren } from "react";
import { useStore } from "zustand";

import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { useUserServices } from "@/hooks/useUserServices";
import { formatNumber } from "@/services/format";
import { truncateText } from "@/services/truncate-text";

import { openSet } from "./open-set";
import { SetRow } from "./SetRow";
import { useSetScope } from "./useSetScope";

const MAX_EXCERPT_LENGTH = 11;

/** Study home's links to the learner's own sets. `children` are further rows. */
export function YourKanjiCard({ children }: PropsWithChildren) {
  const scope = useSetScope();
  const choices = useStore(useUserServices().collections.queuedSets.store, ({ values }) => values);
  const activeChoices = [...choices]
    .filter(([, { source }]) =>
      listSetItems(source, scope).some((item) => getKanjiStatus(item, scope) === "unseen"),
    )
    .sort(([, a], [, b]) => b.order - a.order);
  const trickyItems = listSetItems({ type: "tricky" }, scope);
  const trickyText = trickyItems.flatMap((item) => (item.hasFontGlyph ? item.id : [])).join(" ");

  return (
    <ListCard>
      {activeChoices.map(([key, { source }]) => (
        <SetRow key={key} source={source} icon="flag-outline" />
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
