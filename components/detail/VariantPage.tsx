import { getCatalogueIndex } from "@sumizora/core";

import { FinderPending } from "@/components/search/FinderPending";
import { useFinder } from "@/components/search/useFinder";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useOpenTab } from "@/hooks/useOpenTab";

import { KanjiPage } from "./KanjiPage";

/** For a URL whose `text` is not an item's id. Only such a URL needs the search index. */
export function VariantPage({ text }: { text: string }) {
  const finder = useFinder();
  const openTab = useOpenTab();
  const item = getCatalogueIndex().itemsById.get(finder?.resolveId(text) ?? text);
  if (item) return <KanjiPage item={item} />;
  return (
    <Screen exit="back">
      {finder ? (
        <EmptyState
          icon="help-circle-outline"
          title="We don’t teach that one"
          message="Sumizora covers the 2,136 jōyō kanji and their parts."
        >
          <Button label="Search for a kanji" icon="search" onPress={() => openTab("(search)")} />
        </EmptyState>
      ) : (
        <FinderPending />
      )}
    </Screen>
  );
}
