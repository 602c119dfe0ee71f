import { findLearnedLookAlike, type Kanji } from "@sumizora/core";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { KanjiFigure } from "@/components/kanji/KanjiFigure";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { GAP } from "@/constants/layout";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useForegroundTimer } from "@/hooks/useForegroundTimer";
import { useStudyScope } from "@/hooks/useStudyScope";
import { useUserServices } from "@/hooks/useUserServices";

import { CardLayout } from "./CardLayout";
import { ComparedKanji, DifferingParts } from "./ComparedKanji";
import { FigureCard } from "./FigureCard";
import { MeaningBlock } from "./MeaningBlock";
import { openItemSheet } from "./open-item-sheet";
import { StoryCard } from "./StoryCard";

/** Follows a repeated lapse: the kanji beside its learned look-alike, and ways to relearn it. */
export function ComparisonCard({ kanji }: { kanji: Kanji }) {
  const { leaveCard } = useUserServices().study;
  const getElapsedMs = useForegroundTimer();
  const lookAlikeId = findLearnedLookAlike(kanji, useStudyScope());
  const lookAlike = useCatalogue()?.itemsById.get(lookAlikeId ?? "");

  return (
    <CardLayout
      actions={[{ label: "Continue", keyName: "Space", onPress: () => leaveCard(getElapsedMs()) }]}
    >
      {lookAlike ? (
        <FigureCard caption="Easy to mix up">
          <View style={styles.pair}>
            <ComparedKanji kanji={kanji} other={lookAlike} colorIndex={0} />
            <ComparedKanji kanji={lookAlike} other={kanji} colorIndex={2} />
          </View>
          <View style={styles.parts}>
            <View style={styles.leftParts}>
              <DifferingParts kanji={kanji} other={lookAlike} colorIndex={0} />
            </View>
            <View style={styles.rightParts}>
              <DifferingParts kanji={lookAlike} other={kanji} colorIndex={2} />
            </View>
          </View>
        </FigureCard>
      ) : (
        <FigureCard kanji={kanji} caption="A tricky one">
          <KanjiFigure kanji={kanji} size={140} />
          <MeaningBlock kanji={kanji} onPressPart={openItemSheet} />
        </FigureCard>
      )}
      <StoryCard kanji={kanji} isPlain={lookAlike !== undefined} />
      <ListCard>
        <ListRow
          icon="create-outline"
          label="Write your own story"
          aria-label="Write your own story"
          onPress={() => router.push({ pathname: "/story/[id]", params: { id: kanji.id } })}
        />
        <ListRow
          icon="school-outline"
          label="Teach me again"
          aria-label="Teach me again"
          onPress={() => openItemSheet(kanji.id)}
        />
      </ListCard>
    </CardLayout>
  );
}

const styles = StyleSheet.create({
  pair: { alignSelf: "stretch", flexDirection: "row", gap: GAP, paddingTop: 8 },
  // A row of its own, because a long name or large text needs more than half the width.
  parts: { alignSelf: "stretch", flexDirection: "row", flexWrap: "wrap", gap: 8 },
  leftParts: { minWidth: "47%", maxWidth: "100%", marginRight: "auto" },
  rightParts: { minWidth: "47%", maxWidth: "100%", marginLeft: "auto" },
});
