import type { KanjiSummary, SearchResult } from "@sumizora/core";
import { memo } from "react";

import { KanjiRow } from "@/components/kanji/KanjiRow";
import { AppText } from "@/components/ui/AppText";
import { GroupedRow } from "@/components/ui/GroupedRow";
import { openKanjiPage } from "@/services/navigation";

import { describeMatch } from "./describe-match";

interface ResultRowProps extends Omit<SearchResult, "id"> {
  item: KanjiSummary;
  isLocked: boolean;
  romajiEnabled: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/** Takes only primitives, so a row that a keystroke leaves unchanged is not rendered again. */
export const ResultRow = memo(function ResultRow({
  item,
  kind,
  text,
  isLocked,
  romajiEnabled,
  isFirst,
  isLast,
}: ResultRowProps) {
  const { prefix, highlight, suffix } = describeMatch(item, { kind, text }, romajiEnabled);
  const detail = (
    <>
      {prefix}
      <AppText variant="caption" color="accent">
        {highlight}
      </AppText>
      {suffix}
    </>
  );
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <KanjiRow item={item} isLocked={isLocked} detail={detail} onPress={openKanjiPage} />
    </GroupedRow>
  );
});
