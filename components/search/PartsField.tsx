import { getCatalogueIndex, getItems, getPartName } from "@sumizora/core";
import { ScrollView, StyleSheet, View } from "react-native";

import { Glyph } from "@/components/kanji/Glyph";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { ClearButton } from "./ClearButton";
import { FieldCard } from "./FieldCard";

interface PartsFieldProps {
  partIds: string[];
  onChange: (partIds: string[]) => void;
}

export function PartsField({ partIds, onChange }: PartsFieldProps) {
  const { colors } = useTheme();
  if (partIds.length === 0) {
    return (
      <FieldCard icon="extension-puzzle-outline">
        <AppText color="muted" style={styles.fill}>
          Tap the parts you can see
        </AppText>
      </FieldCard>
    );
  }
  return (
    <FieldCard icon="extension-puzzle-outline">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.fill}
        contentContainerStyle={styles.chips}
      >
        {getItems(getCatalogueIndex(), partIds).map((part) => (
          <Touchable
            key={part.id}
            aria-label={`Remove ${getPartName(part)}`}
            onPress={() => onChange(partIds.filter((id) => id !== part.id))}
            style={styles.target}
          >
            <View style={[styles.chip, { backgroundColor: colors.fill }]}>
              <Glyph item={part} size={20} />
              <AppText variant="callout">{getPartName(part)}</AppText>
              <Icon name="close" size={14} color="muted" />
            </View>
          </Touchable>
        ))}
      </ScrollView>
      <ClearButton label="Clear parts" onPress={() => onChange([])} />
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chips: { gap: 6 },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  chip: {
    minHeight: 34,
    borderRadius: 17,
    paddingHorizontal: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
  },
});
