import type { Finder } from "@sumizora/core";

import { CandidateTiles } from "./CandidateTiles";
import { PartPicker } from "./PartPicker";
import { ResponsiveStack } from "./ResponsiveStack";

/** 器 has four of 口. */
const MAX_PICK_COUNT = 4;

interface PartsPanelProps {
  finder: Finder;
  partIds: string[];
  onChange: (partIds: string[]) => void;
}

export function PartsPanel({ finder, partIds, onChange }: PartsPanelProps) {
  const { results, combinablePartIds } = finder.findByParts(partIds);

  /** Each tap adds the part once more. When no kanji has more of it, a tap removes it. */
  function pickPart(partId: string): void {
    const otherIds = partIds.filter((id) => id !== partId);
    const canAdd =
      combinablePartIds.has(partId) && partIds.length - otherIds.length < MAX_PICK_COUNT;
    onChange(canAdd ? [...partIds, partId] : otherIds);
  }

  return (
    <ResponsiveStack fillsParent>
      <CandidateTiles
        layout="grid"
        results={results}
        emptyMessage="Kanji with those parts appear here. Tap a part again if you see it twice."
      />
      <PartPicker
        partIds={finder.pickerPartIds}
        selectedIds={partIds}
        combinableIds={combinablePartIds}
        onPick={pickPart}
      />
    </ResponsiveStack>
  );
}
