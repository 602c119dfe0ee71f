import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { GAP } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import type { Feedback } from "./feedback";
import { MAX_FONT_SCALE, SINGLE_LINE_PROPS } from "./text-props";

const TEXT_HEIGHT = 42;

interface FeedbackCardProps {
  feedback: Feedback;
  earnedXp?: number;
  isCompact: boolean;
}

/** Its height does not depend on the message, so the canvas never moves. */
export function FeedbackCard({ feedback, earnedXp, isCompact }: FeedbackCardProps) {
  const { icon, color, title, detail } = feedback;
  const { fontScale } = useWindowDimensions();
  const height = TEXT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) + (isCompact ? 16 : 32);
  useAnnouncement(`${title}. ${detail}`);

  return (
    <Card role="status" style={[styles.card, { height }]}>
      <Icon name={icon} color={color} size={24} />
      <View style={styles.text}>
        <AppText variant={isCompact ? "calloutStrong" : "bodyStrong"} {...SINGLE_LINE_PROPS}>
          {title}
        </AppText>
        <AppText variant={isCompact ? "caption" : "callout"} color="muted" {...SINGLE_LINE_PROPS}>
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
