import type { Kanji } from "@sumizora/core";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { LevelBadge } from "@/components/kanji/LevelBadge";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";

interface FigureCardProps extends PropsWithChildren {
  /** Adds the badge of its level. */
  kanji?: Kanji;
  caption: string;
  badge?: string;
  /** Fills the free height, with the content in its middle. */
  isExpanded?: boolean;
}

/** A captioned card for a large kanji or word, and its names. */
export function FigureCard({ kanji, caption, badge, isExpanded, children }: FigureCardProps) {
  return (
    <Card style={isExpanded && styles.expanded}>
      <View style={styles.header}>
        <AppText variant="caption" color="muted" role="heading" style={styles.caption}>
          {caption}
        </AppText>
        {badge !== undefined && <Badge label={badge} />}
        {kanji && <LevelBadge item={kanji} />}
      </View>
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  expanded: { flexGrow: 1 },
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 4 },
  header: { alignSelf: "stretch", flexDirection: "row", alignItems: "center", gap: 6 },
  caption: { flex: 1 },
});
