import { FlashList } from "@shopify/flash-list";
import {
  getCatalogueIndex,
  isQueryTooLong,
  SEARCH_LENGTH_LIMIT,
  type Finder,
} from "@sumizora/core";
import { useMemo } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { useAccess } from "@/hooks/useAccess";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useRankedList } from "@/hooks/useRankedList";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { useSettings } from "@/hooks/useSettings";
import { formatNumber } from "@/services/format";

import { KEYBOARD_LIST_PROPS } from "./keyboard-props";
import { ResultRow } from "./ResultRow";

/** About one row beyond the screen, because every mounted row is rendered on every keystroke. */
const DRAW_DISTANCE = 60;

const NO_MATCH = {
  icon: "search-outline",
  title: "No kanji match",
  message: "Check the spelling, or try Parts or Draw.",
} as const;

const TOO_LONG = {
  icon: "cut-outline",
  title: "That’s too much text",
  message: `Search up to ${formatNumber(SEARCH_LENGTH_LIMIT)} characters at a time.`,
} as const;

export function QueryResults({ finder, query }: { finder: Finder; query: string }) {
  const { bottom } = useScreenInsets();
  const { isLocked } = useAccess();
  const { romajiEnabled } = useSettings().settings;
  const results = useMemo(() => finder.find(query), [finder, query]);
  const listProps = useRankedList(results);
  const emptyState = isQueryTooLong(query) ? TOO_LONG : NO_MATCH;
  useAnnouncement(results.length === 0 ? emptyState.title : undefined);

  return (
    <FlashList
      {...listProps}
      {...KEYBOARD_LIST_PROPS}
      role="group"
      aria-label="Results"
      drawDistance={DRAW_DISTANCE}
      contentContainerStyle={{ paddingBottom: bottom }}
      ListEmptyComponent={<EmptyState {...emptyState} />}
      renderItem={({ item: { id, kind, text }, index }) => {
        const item = getCatalogueIndex().itemsById.get(id)!;
        return (
          <ResultRow
            item={item}
            kind={kind}
            text={text}
            isLocked={isLocked(item)}
            romajiEnabled={romajiEnabled}
            isFirst={index === 0}
            isLast={index === results.length - 1}
          />
        );
      }}
    />
  );
}
