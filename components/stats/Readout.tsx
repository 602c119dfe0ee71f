import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";

interface ReadoutProps {
  chartName: string;
  value: string;
  caption: string;
  index: number;
  count: number;
  onSelect: (index: number) => void;
}

/** The figures of a chart's selected point, with buttons that step to its neighbours. */
export function Readout({ chartName, value, caption, index, count, onSelect }: ReadoutProps) {
  // VoiceOver ignores the live region.
  const accessibilityValue = { text: `${caption}: ${value}` };
  return (
    <View style={styles.row}>
      <View aria-live="polite" style={styles.text}>
        <AppText variant="calloutStrong">{value}</AppText>
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      </View>
      <IconButton
        icon="chevron-back"
        label={`${chartName}: earlier`}
        color="accent"
        accessibilityValue={accessibilityValue}
        disabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <IconButton
        icon="chevron-forward"
        label={`${chartName}: later`}
        color="accent"
        accessibilityValue={accessibilityValue}
        disabled={index === count - 1}
        onPress={() => onSelect(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -12 },
  text: { flex: 1 },
});
