import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

const SURFACES = {
  page: {
    selected: { background: "button", foreground: "onButton" },
    unselected: { background: "card", foreground: "text" },
  },
  sky: {
    selected: { background: "starGlow", foreground: "skyEdge" },
    unselected: { background: "skyControl", foreground: "skyText" },
  },
} as const;

interface PillProps {
  label: string;
  isSelected: boolean;
  surface?: keyof typeof SURFACES;
  onPress: () => void;
}

/** One option of a filter. Its parent has the "radiogroup" role. */
export function Pill({ label, isSelected, surface = "page", onPress }: PillProps) {
  const { colors } = useTheme();
  const { background, foreground } = SURFACES[surface][isSelected ? "selected" : "unselected"];
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        <AppText variant="captionStrong" color={foreground} align="center">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Without a radius, Android gives the view no drawable, and a touch also reaches the sky below.
  target: {
    borderRadius: 16,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: "center",
  },
  pill: { minHeight: 32, borderRadius: 16, paddingHorizontal: 11, justifyContent: "center" },
});
