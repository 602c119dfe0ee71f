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
  return (
    <View style={styles.row}>
      <IconButton
        {...SURFACES[surface]}
        icon="remove"
        label={labels.decreaseLabel}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <IconButton
        {...SURFACES[surface]}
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
