import type { Skill } from "@sumizora/core";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { EqualRow } from "@/components/ui/EqualRow";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { CARD_RADIUS, GAP } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { useTheme } from "@/hooks/useTheme";

const TILES: Record<Skill, { label: string; icon: IconName }> = {
  meaning: { label: "Meanings", icon: "refresh" },
  writing: { label: "Writing", icon: "brush-outline" },
  reading: { label: "Words", icon: "chatbubble-outline" },
};

interface PracticeTilesProps {
  skills: readonly Skill[];
  onSelect: (skill: Skill) => void;
}

export function PracticeTiles({ skills, onSelect }: PracticeTilesProps) {
  const { colors } = useTheme();
  const isStacked = useIsLargeText();
  return (
    <EqualRow>
      {skills.map((skill) => (
        <Touchable
          key={skill}
          aria-label={TILES[skill].label}
          onPress={() => onSelect(skill)}
          style={[styles.tile, isStacked && styles.stackedTile, { backgroundColor: colors.card }]}
        >
          <Icon name={TILES[skill].icon} size={22} color="accent" />
          <AppText variant="callout">{TILES[skill].label}</AppText>
        </Touchable>
      ))}
    </EqualRow>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", gap: 4, paddingVertical: GAP, borderRadius: CARD_RADIUS },
  stackedTile: { flexDirection: "row", justifyContent: "center", gap: 8, paddingVertical: 8 },
});
