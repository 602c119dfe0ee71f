import { getCatalogueIndex, getItems } from "@sumizora/core";
import { useState } from "react";

import { ListCard } from "@/components/ui/ListCard";
import { Section } from "@/components/ui/Section";

import { TileGrid, useTileColumnCount } from "./TileGrid";

const COLLAPSED_ROW_COUNT = 2;

export function TileSection({ title, ids }: { title: string; ids: readonly string[] }) {
  const collapsedCount = COLLAPSED_ROW_COUNT * useTileColumnCount();
  const [isExpanded, setIsExpanded] = useState(false);
  if (ids.length === 0) return null;

  const visibleIds = isExpanded ? ids : ids.slice(0, collapsedCount);
  const toggle = {
    label: isExpanded ? "Show fewer" : `Show all ${ids.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section title={title} action={ids.length > collapsedCount ? toggle : undefined}>
      <ListCard>
        <TileGrid items={getItems(getCatalogueIndex(), visibleIds)} />
      </ListCard>
    </Section>
  );
}
