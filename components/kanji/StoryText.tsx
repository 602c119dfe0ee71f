import type { Kanji } from "@sumizora/core";
import { Platform, StyleSheet, Text } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { FONT_FAMILIES } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

import { getPartColor } from "./part-colors";

interface StoryTextProps {
  kanji: Kanji;
  /** The learner's own story, which replaces the bundled one. */
  ownStory?: string | null;
}

/** A story, with each part's name in that part's colour and the keyword in bold. */
export function StoryText({ kanji, ownStory }: StoryTextProps) {
  const theme = useTheme();
  if (ownStory)
    return (
      <AppText variant="story" style={styles.ownStory}>
        {ownStory}
      </AppText>
    );

  const { story, storyHighlights } = kanji;
  return (
    <AppText variant="story">
      {storyHighlights.flatMap(({ start, end, componentId }, index) => [
        story.slice(storyHighlights[index - 1]?.end, start),
        <Text
          key={start}
          style={[styles.highlight, { color: getPartColor(theme, kanji, componentId) }]}
        >
          {story.slice(start, end)}
        </Text>,
      ])}
      {story.slice(storyHighlights.at(-1)?.end)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The learner may write from right to left.
  ownStory: Platform.select<object>({ web: { unicodeBidi: "plaintext" }, default: {} }),
  highlight: { fontFamily: FONT_FAMILIES.semibold },
});
