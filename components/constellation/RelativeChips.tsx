import {
  findStars,
  getPartName,
  isStarLit,
  sortByPriority,
  type Sky,
  type Star,
} from "@sumizora/core";
import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Glyph } from "@/components/kanji/Glyph";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { GAP, GUTTER, MIN_TOUCH_SIZE } from "@/constants/layout";
import { SKY_COLORS } from "@/constants/palette";
import { openKanjiPage } from "@/services/navigation";

import { KeyEntry } from "./SkyKey";
import { SkyText } from "./SkyText";
import type { RelativeGroup } from "./useRelatives";

/** The kanji page lists the rest. */
const MAX_CHIPS_PER_GROUP = 8;

interface RelativeChipsProps {
  /** Unfiltered, so that a chip can lead out of a filter. */
  wholeSky: Sky;
  star: Star;
  relatives: readonly RelativeGroup[];
  onSelectStar: (starId: string) => void;
}

/** Names the stars that `star` is linked to, grouped by the kind of link. */
export function RelativeChips({ wholeSky, star, relatives, onSelectStar }: RelativeChipsProps) {
  function renderGroup({ kind, ids }: RelativeGroup) {
    const stars = findStars(wholeSky, ids);
    const shownStars =
      kind === "part" ? stars : sortByPriority(stars).slice(0, MAX_CHIPS_PER_GROUP);
    const hiddenCount = stars.length - shownStars.length;
    return (
      <View key={kind}>
        <KeyEntry kind={kind} />
        <View style={styles.chips}>
          {shownStars.map((relative) => {
            const { item } = relative;
            const name = kind === "part" ? getPartName(item) : item.keyword;
            const color = isStarLit(relative) ? SKY_COLORS.starGlow : SKY_COLORS.skyMuted;
            return (
              <Chip
                key={item.id}
                aria-label={`Go to ${item.id}, ${name}`}
                onPress={() => onSelectStar(item.id)}
              >
                <Glyph item={item} size={19} color={color} />
                <SkyText color="skyText">{name}</SkyText>
              </Chip>
            );
          })}
          {hiddenCount > 0 && (
            <Chip onPress={() => openKanjiPage(star.item.id)}>
              <SkyText color="skyText">{hiddenCount} more</SkyText>
            </Chip>
          )}
        </View>
      </View>
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.groups}
    >
      {relatives.map(renderGroup)}
    </ScrollView>
  );
}

function Chip({
  children,
  ...touchableProps
}: PropsWithChildren<Omit<TouchableProps, "children">>) {
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={styles.chip}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  groups: { gap: GAP, paddingHorizontal: GUTTER, paddingBottom: 8 },
  chips: { flexDirection: "row", gap: 5 },
  target: { minHeight: MIN_TOUCH_SIZE, borderRadius: 17, justifyContent: "center" },
  chip: {
    minHeight: 34,
    borderRadius: 17,
    paddingHorizontal: 11,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    backgroundColor: SKY_COLORS.skyControlSelected,
  },
});
