import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";
import { useTheme } from "@/hooks/useTheme";

interface RemovableChipProps {
  label: string;
  leading?: ReactNode;
  background: ColorName;
  onRemove: () => void;
}

export function RemovableChip({ label, leading, background, onRemove }: RemovableChipProps) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={`Remove ${label}`} onPress={onRemove} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: colors[background] }]}>
        {leading}
        <AppText variant="callout">{label}</AppText>
        <Icon name="close" size={14} color="muted" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  chip: {
    minHeight: 34,
    borderRadius: 17,
    paddingHorizontal: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
  },
});
