import { getCatalogueIndex } from "@sumizora/core";
import { useLocalSearchParams } from "expo-router";

import { KanjiPage } from "./KanjiPage";
import { VariantPage } from "./VariantPage";

export function KanjiScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = getCatalogueIndex().itemsById.get(id);
  return item ? <KanjiPage key={id} item={item} /> : <VariantPage key={id} text={id} />;
}
