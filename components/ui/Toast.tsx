import { usePathname } from "expo-router";
import { StyleSheet, View } from "react-native";

import { BUTTON_HEIGHT, COLUMN_STYLE, GAP, GUTTER, MIN_TOUCH_SIZE } from "@/constants/layout";
import { SKY_COLORS } from "@/constants/palette";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import type { Toast as ToastContent } from "@/services/toast";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { TextButton } from "./TextButton";

export function Toast({ message, action, onDismiss }: ToastContent & { onDismiss: () => void }) {
  const position = useToastPosition();
  return (
    <View style={[styles.column, position]}>
      <View style={styles.toast}>
        <AppText role="alert" variant="callout" color="skyText" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <TextButton
            label={action.label}
            color="skyAccent"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
        <IconButton
          icon="close"
          label="Dismiss"
          color="skyMuted"
          background="transparent"
          onPress={onDismiss}
        />
      </View>
    </View>
  );
}

/** Just below the header. A session has its question there, so it is above the row of buttons. */
function useToastPosition() {
  const { top, bottom } = useScreenInsets();
  const isSession = usePathname() === "/session";
  // Stacked buttons have no known height.
  const areButtonsStacked = useIsLargeText();
  return isSession && !areButtonsStacked
    ? { bottom: bottom + BUTTON_HEIGHT + GAP }
    : { top: top + MIN_TOUCH_SIZE + GAP };
}

const styles = StyleSheet.create({
  column: { ...COLUMN_STYLE, position: "absolute", pointerEvents: "box-none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    borderRadius: 20,
    paddingLeft: GUTTER,
    paddingRight: 4,
    backgroundColor: SKY_COLORS.skyControl,
    boxShadow: "0 6px 20px #00000040",
  },
  message: { flex: 1, paddingVertical: GAP + 2 },
});
