import type { KanjiSummary } from "@sumizora/core";

import { Badge } from "@/components/ui/Badge";

export function formatLevel({ jlptLevel }: KanjiSummary): string {
  return jlptLevel === null ? "Part" : `N${jlptLevel}`;
}

export function LevelBadge({ item }: { item: KanjiSummary }) {
  return <Badge label={formatLevel(item)} />;
}
