import { StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/useTheme";

const DOT_SIZE = 8;
const MAX_SPACIOUS_COUNT = 16;

interface StrokeProgressProps {
  writtenCount: number;
  strokeCount: number;
}

/** One dot for each stroke; the next stroke's is a pill. */
export function StrokeProgress({ writtenCount, strokeCount }: StrokeProgressProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Strokes written"
      aria-valuemin={0}
      aria-valuemax={strokeCount}
      aria-valuenow={writtenCount}
      aria-valuetext={`${writtenCount} of ${strokeCount}`}
      style={[styles.row, strokeCount > MAX_SPACIOUS_COUNT && styles.tightRow]}
    >
      {Array.from({ length: strokeCount }, (_, index) => (
        <Dot key={index} isWritten={index < writtenCount} isNext={index === writtenCount} />
      ))}
    </View>
  );
}

function Dot({ isWritten, isNext }: { isWritten: boolean; isNext: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.dot,
        { backgroundColor: isWritten ? colors.text : colors.hairline },
        isNext && [styles.nextDot, { backgroundColor: colors.accent }],
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: 6, paddingVertical: 2 },
  tightRow: { gap: 3 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, flexShrink: 1 },
  nextDot: { width: 22 },
});
