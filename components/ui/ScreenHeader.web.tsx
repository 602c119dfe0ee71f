import { StyleSheet, View } from "react-native";

import { COLUMN_STYLE, GAP } from "@/constants/layout";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { navigateBack } from "@/services/navigation";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import type { ScreenHeaderProps } from "./ScreenHeader";

const EXIT_BUTTONS = {
  back: { icon: "chevron-back", label: "Back" },
  close: { icon: "close", label: "Close" },
} as const;

/** Drawn in the page, because the router's web header has no large title. */
export function ScreenHeader({ title, exit, trailing }: ScreenHeaderProps) {
  const { top } = useScreenInsets();
  return (
    <View style={[styles.header, { marginTop: top }]}>
      {exit && <IconButton {...EXIT_BUTTONS[exit]} onPress={navigateBack} />}
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            variant={exit ? "heading" : "largeTitle"}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...COLUMN_STYLE,
    minHeight: 48,
    marginBottom: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
  },
  title: { flex: 1 },
});
