import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/layout";
import { navigateBack } from "@/services/navigation";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

const EXIT_BUTTONS = {
  back: { icon: "chevron-back", label: "Back" },
  close: { icon: "close", label: "Close" },
} as const;

export interface ScreenHeaderProps {
  /** Large on a tab's first screen; compact beside an exit button. */
  title?: string;
  exit?: keyof typeof EXIT_BUTTONS;
  onExit?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, exit, onExit = navigateBack, trailing }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {exit && <IconButton {...EXIT_BUTTONS[exit]} onPress={() => onExit()} />}
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            variant={exit ? "heading" : "largeTitle"}
            role="heading"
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
  header: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: GAP },
  title: { flex: 1 },
});
