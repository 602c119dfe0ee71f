import type { Kanji, KanjiSummary } from "@sumizora/core";

import type { Theme } from "@/constants/palette";

/** Returns the colour of `componentId` within `host`, or the ink colour if it is not a part. */
export function getPartColor(theme: Theme, host: KanjiSummary, componentId: string | null): string {
  const partIndex = host.componentIds.findIndex((id) => id === componentId);
  return theme.partColors[partIndex] ?? theme.colors.text;
}

export function getStrokeColor(theme: Theme, kanji: Kanji, strokeIndex: number): string {
  const part = kanji.parts.find(({ strokeIndexes }) => strokeIndexes.includes(strokeIndex));
  return getPartColor(theme, kanji, part?.id ?? null);
}
