import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE } from "@/constants/layout";
import type { ColorName } from "@/constants/palette";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  trackColor?: ColorName;
  onChange: (value: Value) => void;
}

export function Segments<Value>({
  label,
  options,
  value,
  trackColor = "card",
  onChange,
}: SegmentsProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.button }]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? "onButton" : "muted"}
                align="center"
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: 14 },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3, borderRadius: 14 },
  segment: { flexGrow: 1, borderRadius: 11, justifyContent: "center" },
});
