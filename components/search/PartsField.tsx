import { getCatalogueIndex, getItems, getPartName } from "@sumizora/core";
import { useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Glyph } from "@/components/kanji/Glyph";

import { ClearButton } from "./ClearButton";
import { EmptyFieldCard, FieldCard } from "./FieldCard";
import { RemovableChip } from "./RemovableChip";

interface PartsFieldProps {
  partIds: string[];
  onChange: (partIds: string[]) => void;
}

export function PartsField({ partIds, onChange }: PartsFieldProps) {
  const chipsRef = useRef<ScrollView>(null);
  if (partIds.length === 0) {
    return (
      <EmptyFieldCard icon="extension-puzzle-outline" placeholder="Tap the parts you can see" />
    );
  }
  return (
    <FieldCard icon="extension-puzzle-outline">
      <ScrollView
        ref={chipsRef}
        horizontal
        onContentSizeChange={() => chipsRef.current?.scrollToEnd()}
        showsHorizontalScrollIndicator={false}
        style={styles.fill}
        contentContainerStyle={styles.chips}
      >
        {getItems(getCatalogueIndex(), partIds).map((part, index) => (
          <RemovableChip
            key={index}
            label={getPartName(part)}
            leading={<Glyph item={part} size={20} />}
            background="fill"
            onRemove={() => onChange(partIds.filter((_, otherIndex) => otherIndex !== index))}
          />
        ))}
      </ScrollView>
      <ClearButton label="Clear parts" onPress={() => onChange([])} />
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chips: { gap: 6 },
});
