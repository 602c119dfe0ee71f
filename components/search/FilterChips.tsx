import { SECONDARY_SCHOOL_GRADE, type SearchFilter } from "@sumizora/core";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { formatCount } from "@/services/format";

import { RemovableChip } from "./RemovableChip";

interface FilterChipsProps {
  filters: readonly SearchFilter[];
  resultCount: number;
  onChangeQuery: (query: string) => void;
}

export function FilterChips({ filters, resultCount, onChangeQuery }: FilterChipsProps) {
  return (
    <View style={styles.row}>
      {filters.map((filter) => (
        <RemovableChip
          key={formatFilter(filter)}
          label={formatFilter(filter)}
          leading={<Icon name="funnel" size={13} color="accent" />}
          background="card"
          onRemove={() => onChangeQuery(filter.remainingQuery)}
        />
      ))}
      <AppText variant="caption" color="muted" align="right" style={styles.count}>
        {formatCount(resultCount, "result")}
      </AppText>
    </View>
  );
}

function formatFilter({ type, value, maxValue }: SearchFilter): string {
  if (maxValue > value) return `${value}–${maxValue} strokes`;
  if (type === "level") return `JLPT N${value}`;
  if (type === "strokes") return formatCount(value, "stroke");
  return value === SECONDARY_SCHOOL_GRADE ? "Secondary school" : `Grade ${value}`;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    paddingBottom: 6,
  },
  count: { flexGrow: 1 },
});
