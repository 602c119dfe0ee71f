import { getCatalogueIndex, getItems, type SessionSummary } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { Glyph } from "@/components/kanji/Glyph";
import { KanjiRow } from "@/components/kanji/KanjiRow";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ListCard } from "@/components/ui/ListCard";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, GUTTER, MIN_TOUCH_SIZE } from "@/constants/layout";

import { openItemSheet } from "./open-item-sheet";

/** The session's new and forgotten items. */
export function SummaryItems({ summary }: { summary: SessionSummary }) {
  const newItems = getItems(getCatalogueIndex(), summary.newIds);
  const forgottenItems = getItems(getCatalogueIndex(), summary.forgottenIds);

  return (
    <>
      {newItems.length > 0 && (
        <Card style={styles.newCard}>
          <AppText variant="caption" color="muted" role="heading" aria-level={2}>
            New
          </AppText>
          <View style={styles.glyphs}>
            {newItems.map((item) => (
              <Touchable
                key={item.id}
                aria-label={`${item.id}, ${item.keyword}`}
                onPress={() => openItemSheet(item.id)}
                style={styles.glyph}
              >
                <Glyph item={item} size={32} />
              </Touchable>
            ))}
          </View>
        </Card>
      )}
      {forgottenItems.length > 0 && (
        <ListCard>
          <AppText
            variant="caption"
            color="muted"
            role="heading"
            aria-level={2}
            style={styles.listHeading}
          >
            Worth another look
          </AppText>
          {forgottenItems.map((item) => (
            <KanjiRow key={item.id} item={item} onPress={openItemSheet} />
          ))}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  newCard: { gap: 4, paddingBottom: GAP },
  glyphs: { flexDirection: "row", flexWrap: "wrap", gap: 4, marginHorizontal: -6 },
  glyph: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  listHeading: { paddingHorizontal: GUTTER, paddingVertical: GAP },
});
