import type { KanjiSummary } from "@sumizora/core";
import { StyleSheet } from "react-native";

import { Glyph } from "@/components/kanji/Glyph";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ListCard } from "@/components/ui/ListCard";
import { UnlockPrompt } from "@/components/upgrade/UnlockPrompt";

/** Takes a summary, so it has no story, reading or stroke that it could reveal. */
export function LockedKanji({ item }: { item: KanjiSummary }) {
  return (
    <>
      <Card style={styles.preview}>
        <Glyph item={item} size={104} />
        <AppText variant="title" align="center" role="heading">
          {item.keyword}
        </AppText>
      </Card>
      <ListCard>
        <UnlockPrompt
          title={`This ${item.isRadical ? "part" : "kanji"} is locked`}
          message="Subscribe to learn it, along with every kanji beyond N5."
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: "center", paddingBottom: 24 },
});
