import { StyleSheet, View } from "react-native";

import { IconButton } from "./IconButton";

const SURFACES = {
  card: { color: "text", background: "fill" },
  sky: { color: "skyText", background: "skyControl" },
} as const;

interface StepperProps {
  value: number;
  min: number;
  max: number;
  decreaseLabel: string;
  increaseLabel: string;
  surface: keyof typeof SURFACES;
  onChange: (value: number) => void;
}

export function Stepper({ value, min, max, surface, onChange, ...labels }: StepperProps) {
  // VoiceOver has no live regions, but it reads a button's value again after a press.
  const buttonProps = { ...SURFACES[surface], accessibilityValue: { text: String(value) } };
  return (
    <View style={styles.row}>
      <IconButton
        {...buttonProps}
        icon="remove"
        label={labels.decreaseLabel}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <IconButton
        {...buttonProps}
        icon="add"
        label={labels.increaseLabel}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
});
