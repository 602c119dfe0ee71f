import { formatRomaji } from "@sumizora/core";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppText, type AppTextProps } from "@/components/ui/AppText";
import { useSettings } from "@/hooks/useSettings";

interface ReadingsTextProps extends Omit<AppTextProps, "style"> {
  readings: readonly string[];
  style?: StyleProp<ViewStyle>;
}

/**
 * Readings with their okurigana in grey, each followed by its romaji if the learner wants it. Each
 * is a text of its own, because a line of kana may break anywhere.
 */
export function ReadingsText({ readings, style, ...textProps }: ReadingsTextProps) {
  const { romajiEnabled } = useSettings().settings;
  return (
    <View style={[styles.row, textProps.align === "center" && styles.centered, style]}>
      {readings.map((reading, index) => {
        const [stem, okurigana = ""] = reading.split(".");
        const suffix = romajiEnabled ? `${okurigana} ${formatRomaji(reading)}` : okurigana;
        return (
          <AppText key={index} {...textProps}>
            {stem}
            {suffix !== "" && (
              <AppText {...textProps} color="muted">
                {suffix}
              </AppText>
            )}
            {index < readings.length - 1 && "、"}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1 },
  centered: { justifyContent: "center" },
});
