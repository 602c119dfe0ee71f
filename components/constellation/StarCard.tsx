import type { Star } from "@sumizora/core";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { Glyph } from "@/components/kanji/Glyph";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { CARD_RADIUS, GAP, GUTTER } from "@/constants/layout";
import { SKY_COLORS } from "@/constants/palette";
import { openKanjiPage } from "@/services/navigation";

import { SkyText } from "./SkyText";

interface StarCardProps extends PropsWithChildren {
  star: Star;
  caption: string;
  onClear?: () => void;
}

/** Names the marked star and opens its page. */
export function StarCard({ star: { item }, caption, onClear, children }: StarCardProps) {
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Touchable onPress={() => openKanjiPage(item.id)} style={styles.link}>
          <Glyph item={item} size={32} color={SKY_COLORS.star} />
          <View style={styles.text}>
            <SkyText variant="bodyStrong" color="skyText">
              {item.keyword}
            </SkyText>
            <SkyText>{caption}</SkyText>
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
            style={styles.clearButton}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, overflow: "hidden", backgroundColor: SKY_COLORS.skyControl },
  heading: { flexDirection: "row", alignItems: "center" },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    borderRadius: CARD_RADIUS,
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
  },
  text: { flex: 1 },
  clearButton: { marginRight: 8 },
});
