import type { Kanji } from "@sumizora/core";
import type { ComponentProps, PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { KanjiFigure } from "@/components/kanji/KanjiFigure";
import { LevelBadge } from "@/components/kanji/LevelBadge";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";

interface FigureCardProps
  extends
    PropsWithChildren,
    Pick<ComponentProps<typeof KanjiFigure>, "size" | "isPlain" | "animation"> {
  kanji: Kanji;
  caption: string;
  badge?: string;
  /** Fills the free height, with the content in its middle. */
  isExpanded?: boolean;
}

/** A captioned card with a large kanji. Children are centred below the kanji. */
export function FigureCard({
  caption,
  badge,
  isExpanded,
  children,
  ...figureProps
}: FigureCardProps) {
  return (
    <Card style={isExpanded && styles.expanded}>
      <View style={styles.header}>
        <AppText variant="caption" color="muted" role="heading" style={styles.caption}>
          {caption}
        </AppText>
        {badge !== undefined && <Badge label={badge} />}
        <LevelBadge item={figureProps.kanji} />
      </View>
      <View style={styles.content}>
        <KanjiFigure {...figureProps} />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  expanded: { flexGrow: 1 },
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 4 },
  header: { alignSelf: "stretch", flexDirection: "row", alignItems: "center", gap: 6 },
  caption: { flex: 1 },
});
