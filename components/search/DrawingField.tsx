import type { Point } from "@sumizora/core";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { formatCount } from "@/services/format";

import { ClearButton } from "./ClearButton";
import { EmptyFieldCard, FieldCard } from "./FieldCard";

interface DrawingFieldProps {
  strokes: Point[][];
  onChange: (strokes: Point[][]) => void;
}

export function DrawingField({ strokes, onChange }: DrawingFieldProps) {
  if (strokes.length === 0) {
    return <EmptyFieldCard icon="brush-outline" placeholder="Draw in any stroke order" />;
  }
  return (
    <FieldCard icon="brush-outline">
      <AppText style={styles.text}>{formatCount(strokes.length, "stroke")}</AppText>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo stroke"
        color="accent"
        background="transparent"
        onPress={() => onChange(strokes.slice(0, -1))}
      />
      <ClearButton label="Clear drawing" onPress={() => onChange([])} />
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
