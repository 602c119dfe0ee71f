import { formatWordRomaji, type Word } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { RubyText } from "@/components/kanji/RubyText";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { GUTTER } from "@/constants/layout";
import { useSettings } from "@/hooks/useSettings";

const MAX_LISTED_WORD_COUNT = 10;

export function SummaryWords({ title, words }: { title: string; words: readonly Word[] }) {
  const { romajiEnabled } = useSettings().settings;
  if (words.length === 0) return null;
  const unlistedCount = words.length - MAX_LISTED_WORD_COUNT;
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="muted" role="heading" aria-level={2}>
        {title}
      </AppText>
      <View style={styles.words}>
        {words.slice(0, MAX_LISTED_WORD_COUNT).map((word) => (
          <View key={word.id} style={styles.word}>
            <RubyText runs={word.segments} />
            {romajiEnabled && (
              <AppText variant="caption" color="muted">
                {formatWordRomaji(word)}
              </AppText>
            )}
          </View>
        ))}
        {unlistedCount > 0 && (
          <AppText
            variant="callout"
            color="muted"
            style={styles.more}
          >{`and ${unlistedCount} more`}</AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  words: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: GUTTER,
    rowGap: 6,
  },
  word: { maxWidth: "100%", alignItems: "center" },
  more: { marginBottom: 4 },
});
