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
}

/** A captioned card with a large kanji. Children are centred below the kanji. */
export function FigureCard({ caption, badge, children, ...figureProps }: FigureCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="caption" color="muted" role="heading" style={styles.caption}>
          {caption}
        </AppText>
        {badge !== undefined && <Badge label={badge} />}
        <LevelBadge item={figureProps.kanji} />
      </View>
      <KanjiFigure {...figureProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 4 },
  header: { alignSelf: "stretch", flexDirection: "row", alignItems: "center", gap: 6 },
  caption: { flex: 1 },
});
