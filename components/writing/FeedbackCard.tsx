import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { GAP } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import type { Feedback } from "./feedback";
import { MAX_FONT_SCALE, SINGLE_LINE_PROPS } from "./text-props";
import { useIsCompact } from "./useIsCompact";

const TEXT_HEIGHT = 42;

interface FeedbackCardProps {
  feedback: Feedback;
  earnedXp?: number;
  /** Lets the detail wrap. Otherwise the height is fixed, so that no message resizes the canvas. */
  canGrow?: boolean;
}

export function FeedbackCard({ feedback, earnedXp, canGrow = false }: FeedbackCardProps) {
  const { icon, color, title, detail } = feedback;
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
  const detailProps = canGrow ? { maxFontSizeMultiplier: MAX_FONT_SCALE } : SINGLE_LINE_PROPS;
  const height = TEXT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) + (isCompact ? 16 : 32);
  useAnnouncement(`${title}. ${detail}`);

  return (
    <Card
      role="status"
      style={[styles.card, canGrow ? { minHeight: height, paddingVertical: 8 } : { height }]}
    >
      <Icon name={icon} color={color} size={24} />
      <View style={styles.text}>
        <AppText variant={isCompact ? "calloutStrong" : "bodyStrong"} {...SINGLE_LINE_PROPS}>
          {title}
        </AppText>
        <AppText variant={isCompact ? "caption" : "callout"} color="muted" {...detailProps}>
          {detail}
        </AppText>
      </View>
      {earnedXp !== undefined && (
        <AppText
          variant="calloutStrong"
          color="success"
          {...SINGLE_LINE_PROPS}
        >{`+${earnedXp} XP`}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: GAP, paddingVertical: 0 },
  text: { flex: 1 },
});
