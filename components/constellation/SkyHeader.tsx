import { JLPT_LEVELS } from "@sumizora/core";
import { ScrollView, StyleSheet, View } from "react-native";

import { SkyFade } from "@/components/sky/SkyGradients";
import { AppText } from "@/components/ui/AppText";
import { Pill } from "@/components/ui/Pill";
import { COLUMN_STYLE, GUTTER } from "@/constants/layout";
import { useScreenInsets } from "@/hooks/useScreenInsets";

import type { SkyFilter } from "./useFilteredSky";

const FILTERS: { filter: SkyFilter; label: string }[] = [
  { filter: "all", label: "All" },
  { filter: "learned", label: "Learned" },
  ...JLPT_LEVELS.map((level) => ({ filter: level, label: `N${level}` })),
];

interface SkyHeaderProps {
  selectedFilter: SkyFilter;
  onSelectFilter: (filter: SkyFilter) => void;
}

export function SkyHeader({ selectedFilter, onSelectFilter }: SkyHeaderProps) {
  const { top } = useScreenInsets();
  return (
    <View style={[styles.header, { paddingTop: top + 3 }]}>
      <SkyFade clearAt={1} darkAt={0.6} />
      <View style={COLUMN_STYLE}>
        <AppText variant="largeTitle" color="skyText" role="heading" allowFontScaling={false}>
          Constellation
        </AppText>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Stars to show"
          showsHorizontalScrollIndicator={false}
          style={styles.filterScroller}
          contentContainerStyle={styles.filters}
        >
          {FILTERS.map(({ filter, label }) => (
            <Pill
              key={label}
              label={label}
              surface="sky"
              isSelected={filter === selectedFilter}
              onPress={() => onSelectFilter(filter)}
            />
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, paddingBottom: 28, pointerEvents: "box-none" },
  filterScroller: { marginHorizontal: -GUTTER, marginTop: 4 },
  filters: { gap: 5, paddingHorizontal: GUTTER },
});
