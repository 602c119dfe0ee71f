import type { Kanji } from "@sumizora/core";
import { StyleSheet } from "react-native";

import { useOwnStory } from "@/components/detail/useOwnStory";
import { StoryText } from "@/components/kanji/StoryText";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";

interface StoryCardProps {
  kanji: Kanji;
  note?: string;
  isPlain?: boolean;
}

export function StoryCard({ kanji, note, isPlain }: StoryCardProps) {
  const { story } = useOwnStory(kanji.id);
  return (
    <Card style={styles.card}>
      <StoryText kanji={kanji} ownStory={story} isPlain={isPlain} />
      {note !== undefined && (
        <AppText variant="caption" color="muted">
          {note}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
