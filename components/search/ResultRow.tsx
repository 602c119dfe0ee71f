import { getCatalogueIndex, type SearchResult } from "@sumizora/core";

import { KanjiRow } from "@/components/kanji/KanjiRow";
import { AppText } from "@/components/ui/AppText";
import { GroupedRow } from "@/components/ui/GroupedRow";
import { useAccess } from "@/hooks/useAccess";
import { useSettings } from "@/hooks/useSettings";
import { openKanjiPage } from "@/services/navigation";

import { describeMatch } from "./describe-match";

/** A recent kanji has no match to describe. */
export type ListedResult = Pick<SearchResult, "id"> & Partial<SearchResult>;

interface ResultRowProps extends ListedResult {
  isFirst: boolean;
  isLast: boolean;
}

/** Takes only primitives, so a row that a keystroke leaves unchanged is not rendered again. */
export function ResultRow({ id, kind, text, ...position }: ResultRowProps) {
  const { isLocked } = useAccess();
  const { romajiEnabled } = useSettings().settings;
  const item = getCatalogueIndex().itemsById.get(id)!;
  const match = kind && text ? describeMatch(item, { kind, text }, romajiEnabled) : undefined;
  const styledDetail = match && (
    <>
      {match.prefix}
      <AppText variant="caption" color="accent">
        {match.highlight}
      </AppText>
      {match.suffix}
    </>
  );
  return (
    <GroupedRow {...position}>
      <KanjiRow
        item={item}
        isLocked={isLocked(item)}
        detail={match && [match.prefix, match.highlight, match.suffix].join("")}
        styledDetail={styledDetail}
        onPress={openKanjiPage}
      />
    </GroupedRow>
  );
}
