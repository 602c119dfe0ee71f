import { getCatalogueIndex } from "@sumizora/core";

import type { LinkKind } from "@/components/sky/link-styles";
import { useCatalogue } from "@/hooks/useCatalogue";

export interface RelativeGroup {
  kind: LinkKind;
  ids: readonly string[];
}

/** Returns the non-empty groups. Until the full dataset has loaded, only the parts are known. */
export function useRelatives(id: string | undefined): RelativeGroup[] {
  const catalogue = useCatalogue();
  if (id === undefined) return [];
  const kanji = catalogue?.itemsById.get(id);
  const groups: RelativeGroup[] = [
    { kind: "part", ids: getCatalogueIndex().itemsById.get(id)?.componentIds ?? [] },
    { kind: "lookAlike", ids: kanji?.lookAlikeIds ?? [] },
    { kind: "user", ids: kanji?.usedInIds ?? [] },
    { kind: "sibling", ids: kanji?.siblingIds ?? [] },
  ];
  return groups.filter(({ ids }) => ids.length > 0);
}
