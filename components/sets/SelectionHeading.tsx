import { Section } from "@/components/ui/Section";
import { formatNumber } from "@/services/format";

import type { Selection } from "./useSelection";

export function SelectionHeading({ selection }: { selection: Selection }) {
  const { items, selectedIds, isComplete, toggleAllItems } = selection;
  return (
    <Section
      title={`${formatNumber(selectedIds.size)} of ${formatNumber(items.length)} selected`}
      action={{ label: isComplete ? "Select none" : "Select all", onPress: toggleAllItems }}
    />
  );
}
