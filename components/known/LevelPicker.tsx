import { getLevelProgress, type JlptLevel } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { GAP } from "@/constants/layout";
import { useStudyScope } from "@/hooks/useStudyScope";
import { useTheme } from "@/hooks/useTheme";
import { formatNumber } from "@/services/format";

interface LevelPickerProps {
  levels: readonly JlptLevel[];
  onChange: (levels: readonly JlptLevel[]) => void;
}

export function LevelPicker({ levels, onChange }: LevelPickerProps) {
  const { colors } = useTheme();
  const { catalogue, itemStates } = useStudyScope();

  return (
    <View style={styles.row}>
      {getLevelProgress(catalogue, itemStates).map(({ level, kanjiCount }) => {
        const isSelected = levels.includes(level);
        const otherLevels = levels.filter((otherLevel) => otherLevel !== level);
        const detailColor = isSelected ? "onButton" : "muted";
        return (
          <Touchable
            key={level}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`N${level}, ${formatNumber(kanjiCount)} kanji`}
            onPress={() => onChange(isSelected ? otherLevels : [...levels, level])}
            style={[styles.tile, { backgroundColor: isSelected ? colors.button : colors.card }]}
          >
            <Icon name={isSelected ? "checkmark-circle" : "ellipse-outline"} color={detailColor} />
            <AppText variant="bodyStrong" color={isSelected ? "onButton" : "text"}>
              {`N${level}`}
            </AppText>
            <AppText variant="caption" color={detailColor} maxFontSizeMultiplier={1.4}>
              {formatNumber(kanjiCount)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  tile: { flex: 1, alignItems: "center", gap: 2, borderRadius: 18, paddingVertical: GAP },
});
