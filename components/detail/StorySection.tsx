import type { Kanji } from "@sumizora/core";
import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { PartChips } from "@/components/kanji/PartChips";
import { StoryText } from "@/components/kanji/StoryText";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { GAP } from "@/constants/layout";
import { openKanjiPage } from "@/services/navigation";

import { useOwnStory } from "./useOwnStory";

export function StorySection({ kanji }: { kanji: Kanji }) {
  const { story } = useOwnStory(kanji.id);
  const action = {
    label: story === null ? "Write your own" : "Edit",
    onPress: () => router.push({ pathname: "/story/[id]", params: { id: kanji.id } }),
  };
  return (
    <Section title={story === null ? "Story" : "Your story"} action={action}>
      <Card style={styles.card}>
        <StoryText kanji={kanji} ownStory={story} />
        <PartChips item={kanji} onPressPart={openKanjiPage} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP },
});
