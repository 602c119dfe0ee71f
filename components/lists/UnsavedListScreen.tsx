import { getSetKey, listSetItems } from "@sumizora/core";
import { Redirect, router, useLocalSearchParams } from "expo-router";

import { getSetHref } from "@/components/sets/open-set";
import { SetScreen } from "@/components/sets/SetScreen";
import { SetSummary } from "@/components/sets/SetSummary";
import { useSetScope } from "@/components/sets/useSetScope";
import { useUserServices } from "@/hooks/useUserServices";

import { NewListCard } from "./NewListCard";

/** Shows the kanji of a link, such as Search's "Study the rest". */
export function UnsavedListScreen() {
  const params = useLocalSearchParams<{ kanji?: string }>();
  const { queueSet, dequeueSet } = useUserServices().study.lessonChoices;
  const { queuedSets } = useUserServices().collections;
  const items = listSetItems({ type: "unsaved", kanji: params.kanji ?? "" }, useSetScope());
  const source = { type: "unsaved", kanji: items.map(({ id }) => id).join("") } as const;

  function openSavedList(listId: string): void {
    const listSource = { type: "list", listId } as const;
    if (queuedSets.store.getState().values.has(getSetKey(source))) {
      dequeueSet(source);
      queueSet(listSource);
    }
    router.replace(getSetHref(listSource));
  }

  if (items.length === 0) return <Redirect href="/lists" />;
  return (
    <SetScreen
      source={source}
      header={
        <>
          <SetSummary source={source} />
          <NewListCard kanji={source.kanji} onSaved={openSavedList} />
        </>
      }
    />
  );
}
