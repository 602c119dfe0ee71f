import { StyleSheet, View } from "react-native";

import { COLUMN_STYLE, GAP, GUTTER, MIN_TOUCH_SIZE } from "@/constants/layout";
import { SKY_COLORS } from "@/constants/palette";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import type { Toast as ToastContent } from "@/services/toast";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { TextButton } from "./TextButton";

/** Appears just below the header, where it covers neither its buttons nor an answer button. */
export function Toast({ message, action, onDismiss }: ToastContent & { onDismiss: () => void }) {
  const { top } = useScreenInsets();
  return (
    <View style={[styles.column, { top: top + MIN_TOUCH_SIZE + GAP }]}>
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
