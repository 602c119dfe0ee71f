import { findSoundFamily, stripReadingMarks, type Kanji, type MainReading } from "@sumizora/core";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ListCard } from "@/components/ui/ListCard";
import { TextButton } from "@/components/ui/TextButton";
import { GAP, GUTTER } from "@/constants/layout";
import { useCatalogue } from "@/hooks/useCatalogue";

import { ReadingsText } from "./ReadingsText";
import { SoundPartRow } from "./SoundPartRow";
import { SpokenRow } from "./SpokenRow";
import { WordText } from "./WordText";

const TYPE_LABELS = { on: "On", kun: "Kun" };

/** Each main reading beside its word, then the sound part, with rarer readings behind a button. */
export function ReadingsCard({ kanji }: { kanji: Kanji }) {
  const catalogue = useCatalogue();
  const [isExpanded, setIsExpanded] = useState(false);
  if (kanji.mainReadings.length === 0) return null;

  const soundFamily = catalogue && findSoundFamily(kanji, catalogue);
  const rarerGroups = [
    { label: TYPE_LABELS.on, readings: kanji.onReadings.slice(kanji.mainOnReadingCount) },
    { label: TYPE_LABELS.kun, readings: kanji.kunReadings.slice(kanji.mainKunReadingCount) },
  ].filter(({ readings }) => readings.length > 0);

  return (
    <ListCard>
      {kanji.mainReadings.map((reading) => (
        <MainReadingRow key={reading.text} reading={reading} />
      ))}
      {soundFamily && <SoundPartRow kanji={kanji} family={soundFamily} />}
      {isExpanded && (
        <View>
          <AppText variant="caption" color="muted" style={styles.note}>
            These readings are rarer. Learn them when you meet them in a word.
          </AppText>
          {rarerGroups.map(({ label, readings }) => (
            <SpokenRow
              key={label}
              label={label}
              speechText={readings.map(stripReadingMarks).join("、")}
            >
              <ReadingsText readings={readings} />
            </SpokenRow>
          ))}
        </View>
      )}
      {rarerGroups.length > 0 && (
        <TextButton
          label={isExpanded ? "Fewer readings" : "More readings"}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListCard>
  );
}

function MainReadingRow({ reading: { type, text, word } }: { reading: MainReading }) {
  const kana = stripReadingMarks(text);
  return (
    <SpokenRow label={TYPE_LABELS[type]} speechText={word?.speechText ?? kana}>
      <ReadingsText readings={[text]} />
      {word && <WordText word={word} variant="callout" showsReading={word.reading !== kana} />}
    </SpokenRow>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: GUTTER, paddingTop: GAP },
});
