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
  /** Omits the part colours, for a figure that is coloured by another rule. */
  isPlain?: boolean;
}

/** A story, and any note on what one of its parts really stands for. */
export function StoryText({ kanji, ownStory, isPlain }: StoryTextProps) {
  return (
    <>
      {ownStory ? (
        <AppText variant="story" style={styles.ownStory}>
          {ownStory}
        </AppText>
      ) : (
        <BundledStory kanji={kanji} isPlain={isPlain} />
      )}
      {kanji.partNote !== undefined && (
        <AppText variant="caption" color="muted">
          {kanji.partNote}
        </AppText>
      )}
    </>
  );
}

/** Shows each part's name in that part's colour, and the keyword in bold. */
function BundledStory({ kanji, isPlain }: Omit<StoryTextProps, "ownStory">) {
  const theme = useTheme();
  const { story, storyHighlights } = kanji;
  return (
    <AppText variant="story">
      {storyHighlights.flatMap(({ start, end, componentId }, index) => [
        story.slice(storyHighlights[index - 1]?.end, start),
        <Text
          key={start}
          style={[styles.highlight, !isPlain && { color: getPartColor(theme, kanji, componentId) }]}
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
