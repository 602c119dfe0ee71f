import { formatWordRomaji, type Word } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useSettings } from "@/hooks/useSettings";

interface WordTextProps {
  word: Word;
  /** The size of the written form. */
  variant?: "body" | "callout";
  showsReading?: boolean;
}

/** A word with its reading and gloss. Each is a text of its own, because kana may break anywhere. */
export function WordText({ word, variant = "body", showsReading = true }: WordTextProps) {
  const { romajiEnabled } = useSettings().settings;
  const readings = romajiEnabled ? [word.reading, `(${formatWordRomaji(word)})`] : [word.reading];
  return (
    <View style={styles.line}>
      <AppText variant={variant}>{word.text}</AppText>
      {showsReading &&
        readings.map((reading) => (
          <AppText key={reading} variant="callout" color="muted">
            {reading}
          </AppText>
        ))}
      <AppText variant="callout" color="muted" style={styles.gloss}>
        {word.gloss}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
  gloss: { flexShrink: 1 },
});
