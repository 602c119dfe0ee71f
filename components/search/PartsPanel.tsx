import type { Finder } from "@sumizora/core";
import { useCallback, useMemo, type Dispatch, type SetStateAction } from "react";

import { CandidateStrip } from "./CandidateStrip";
import { PartPicker } from "./PartPicker";
import { ResponsiveStack } from "./ResponsiveStack";

interface PartsPanelProps {
  finder: Finder;
  partIds: string[];
  onChange: Dispatch<SetStateAction<string[]>>;
}

export function PartsPanel({ finder, partIds, onChange }: PartsPanelProps) {
  const { results, combinablePartIds } = useMemo(
    () => finder.findByParts(partIds),
    [finder, partIds],
  );
  const togglePart = useCallback(
    (partId: string) =>
      onChange((ids) =>
        ids.includes(partId) ? ids.filter((id) => id !== partId) : [...ids, partId],
      ),
    [onChange],
  );
  return (
    <ResponsiveStack fillsParent>
      <CandidateStrip results={results} emptyMessage="Kanji with those parts appear here" />
      <PartPicker
        partIds={finder.pickerPartIds}
        selectedIds={partIds}
        combinableIds={combinablePartIds}
        onToggle={togglePart}
      />
    </ResponsiveStack>
  );
}
