import { stripReadingMarks, type Word, type Kanji } from "@sumizora/core";
import { useState, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/ListCard";
import { TextButton } from "@/components/ui/TextButton";
import { GAP, GUTTER } from "@/constants/layout";

import { ReadingsText } from "./ReadingsText";
import { SpeakButton } from "./SpeakButton";

interface ReadingsCardProps {
  kanji: Kanji;
  /** Shown in the same card, below the readings. */
  words?: readonly Word[];
}

/** The main readings, with the rest behind a button. */
export function ReadingsCard({ kanji, words = [] }: ReadingsCardProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const onReadings = kanji.onReadings.slice(0, isExpanded ? undefined : kanji.mainOnReadingCount);
  const kunReadings = kanji.kunReadings.slice(
    0,
    isExpanded ? undefined : kanji.mainKunReadingCount,
  );
  const readingCount = kanji.onReadings.length + kanji.kunReadings.length;

  if (readingCount === 0) return null;
  return (
    <ListCard>
      {onReadings.length > 0 && <ReadingRow label="On" readings={onReadings} />}
      {kunReadings.length > 0 && <ReadingRow label="Kun" readings={kunReadings} />}
      {words.map((word) => (
        <WordRow key={word.text + word.reading} word={word} />
      ))}
      {readingCount > kanji.mainOnReadingCount + kanji.mainKunReadingCount && (
        <TextButton
          label={isExpanded ? "Fewer readings" : "More readings"}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListCard>
  );
}

function ReadingRow({ label, readings }: { label: string; readings: string[] }) {
  return (
    <SpokenRow kana={readings.map(stripReadingMarks).join("、")}>
      <AppText variant="callout" color="muted" style={styles.label}>
        {label}
      </AppText>
      <ReadingsText readings={readings} style={styles.text} />
    </SpokenRow>
  );
}

export function WordRow({ word }: { word: Word }) {
  return (
    <SpokenRow kana={word.reading}>
      <View style={[styles.text, styles.word]}>
        <AppText>{word.text}</AppText>
        <ReadingsText readings={[word.reading]} variant="callout" color="muted" />
        <AppText variant="callout" color="muted" style={styles.gloss}>
          {word.gloss}
        </AppText>
      </View>
    </SpokenRow>
  );
}

function SpokenRow({ kana, children }: PropsWithChildren<{ kana: string }>) {
  return (
    <View style={styles.row}>
      {children}
      <SpeakButton kana={kana} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: GUTTER,
    paddingRight: 6,
  },
  label: { minWidth: 46, paddingRight: 8 },
  text: { flex: 1, paddingVertical: 10 },
  word: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: GAP },
  gloss: { flexShrink: 1 },
});
