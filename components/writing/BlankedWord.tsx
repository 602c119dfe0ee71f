import { formatWordRomaji, type WordCue } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useSettings } from "@/hooks/useSettings";
import { useTheme } from "@/hooks/useTheme";

import { MAX_FONT_SCALE } from "./text-props";
import { useIsCompact } from "./useIsCompact";

/** A word with an empty box for the kanji, then its reading and meaning. */
export function BlankedWord({ cue: { word, characters } }: { cue: WordCue }) {
  const { colors } = useTheme();
  const { romajiEnabled } = useSettings().settings;
  const isCompact = useIsCompact();
  const reading = romajiEnabled ? `${word.reading} ${formatWordRomaji(word)}` : word.reading;

  return (
    <View style={styles.row}>
      {characters.map((character, index) =>
        character === null ? (
          <View
            key={index}
            accessible
            role="img"
            aria-label="Blank"
            style={[styles.blank, { borderColor: colors.accent }]}
          />
        ) : (
          <AppText key={index} style={styles.character} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {character}
          </AppText>
        ),
      )}
      <AppText
        variant={isCompact ? "caption" : "callout"}
        color="muted"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.explanation}
      >{`${reading} · ${word.gloss}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  character: { fontSize: 20, lineHeight: 29 },
  blank: {
    width: 21,
    height: 21,
    marginHorizontal: 2,
    marginVertical: 4,
    borderWidth: 1.25,
    borderRadius: 5,
    borderStyle: "dashed",
  },
  explanation: { flexShrink: 1, marginLeft: 8 },
});
