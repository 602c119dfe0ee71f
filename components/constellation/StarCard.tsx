import type { Star } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { Glyph } from "@/components/kanji/Glyph";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { CARD_RADIUS, GAP, GUTTER } from "@/constants/layout";
import { SKY_COLORS } from "@/constants/palette";
import { openKanjiPage } from "@/services/navigation";

interface StarCardProps {
  star: Star;
  caption: string;
  onClear?: () => void;
}

/** Names the marked star and opens its page. */
export function StarCard({ star: { item }, caption, onClear }: StarCardProps) {
  return (
    <View style={styles.card}>
      <Touchable onPress={() => openKanjiPage(item.id)} style={styles.link}>
        <Glyph item={item} size={32} color={SKY_COLORS.star} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color="skyText">
            {item.keyword}
          </AppText>
          <AppText variant="caption" color="skyMuted">
            {caption}
          </AppText>
        </View>
        {!onClear && <Icon name="chevron-forward" size={16} color="skyMuted" />}
      </Touchable>
      {onClear && (
        <IconButton
          icon="close"
          label="Clear focus"
          color="skyMuted"
          background="transparent"
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: CARD_RADIUS,
    paddingRight: 8,
    backgroundColor: SKY_COLORS.skyControl,
  },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    borderRadius: CARD_RADIUS,
    paddingLeft: GUTTER,
    paddingVertical: GAP,
  },
  text: { flex: 1 },
});
