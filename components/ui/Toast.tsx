import { StyleSheet, View } from "react-native";

import { COLUMN_STYLE, GAP, GUTTER, MIN_TOUCH_SIZE } from "@/constants/layout";
import { SKY_COLORS } from "@/constants/palette";
import { useScreenInsets } from "@/hooks/useScreenInsets";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

/** Appears just below the header, where it covers neither its buttons nor an answer button. */
export function Toast({ message, onDismiss }: { message: string; onDismiss: () => void }) {
  const { top } = useScreenInsets();
  return (
    <View style={[styles.column, { top: top + MIN_TOUCH_SIZE + GAP }]}>
      <View style={styles.toast}>
        <AppText role="alert" variant="callout" color="skyText" style={styles.message}>
          {message}
        </AppText>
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
