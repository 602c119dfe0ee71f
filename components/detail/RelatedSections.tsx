import { getCatalogueIndex, getItems, type Kanji } from "@sumizora/core";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { KanjiRow } from "@/components/kanji/KanjiRow";
import { KanjiTile, MIN_TILE_WIDTH } from "@/components/kanji/KanjiTile";
import { Card } from "@/components/ui/Card";
import { ListCard } from "@/components/ui/ListCard";
import { Section } from "@/components/ui/Section";
import { useAccess } from "@/hooks/useAccess";
import { useCardContentWidth } from "@/hooks/useCardContentWidth";
import { openKanjiPage } from "@/services/navigation";

const COLLAPSED_ROW_COUNT = 2;

interface RelatedSectionProps {
  title: string;
  ids: readonly string[];
}

export function RelatedSections({ kanji }: { kanji: Kanji }) {
  return (
    <>
      <RowSection title="Looks like" ids={kanji.lookAlikeIds} />
      <RowSection title="Other forms" ids={listOtherFormIds(kanji)} />
      <TileSection title="Used in" ids={kanji.usedInIds} />
      <TileSection title="Related kanji" ids={kanji.siblingIds} />
    </>
  );
}

function listOtherFormIds({ id, formOfId = id }: Kanji): string[] {
  return getCatalogueIndex()
    .items.filter((item) => item.id !== id && (item.formOfId ?? item.id) === formOfId)
    .map((item) => item.id);
}

function RowSection({ title, ids }: RelatedSectionProps) {
  const { isLocked } = useAccess();
  if (ids.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {getItems(getCatalogueIndex(), ids).map((item) => (
          <KanjiRow key={item.id} item={item} isLocked={isLocked(item)} onPress={openKanjiPage} />
        ))}
      </ListCard>
    </Section>
  );
}

function TileSection({ title, ids }: RelatedSectionProps) {
  const { isLocked } = useAccess();
  const columnCount = Math.floor(useCardContentWidth() / MIN_TILE_WIDTH);
  const [isExpanded, setIsExpanded] = useState(false);
  if (ids.length === 0) return null;

  const collapsedCount = COLLAPSED_ROW_COUNT * columnCount;
  const visibleIds = isExpanded ? ids : ids.slice(0, collapsedCount);
  const toggle = {
    label: isExpanded ? "Show fewer" : `Show all ${ids.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section title={title} action={ids.length > collapsedCount ? toggle : undefined}>
      <Card style={styles.grid}>
        {getItems(getCatalogueIndex(), visibleIds).map((item) => (
          <KanjiTile
            key={item.id}
            item={item}
            isLocked={isLocked(item)}
            width={`${Math.floor(100 / columnCount)}%`}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", padding: 8 },
});
