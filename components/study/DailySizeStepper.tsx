import { MAX_DAILY_SIZE, MIN_DAILY_SIZE } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { useSettings } from "@/hooks/useSettings";

const SURFACES = {
  card: { color: "text", background: "fill" },
  sky: { color: "skyText", background: "skyControl" },
} as const;

export function DailySizeStepper({ surface }: { surface: keyof typeof SURFACES }) {
  const { settings, updateSettings } = useSettings();
  const { dailySize } = settings;
  // VoiceOver has no live regions, but it reads a button's value again after a press.
  const buttonProps = { ...SURFACES[surface], accessibilityValue: { text: String(dailySize) } };
  return (
    <View style={styles.row}>
      <IconButton
        {...buttonProps}
        icon="remove"
        label="Fewer items"
        disabled={dailySize <= MIN_DAILY_SIZE}
        onPress={() => updateSettings({ dailySize: dailySize - 1 })}
      />
      <IconButton
        {...buttonProps}
        icon="add"
        label="More items"
        disabled={dailySize >= MAX_DAILY_SIZE}
        onPress={() => updateSettings({ dailySize: dailySize + 1 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
});
