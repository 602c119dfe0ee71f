import { FlashList } from "@shopify/flash-list";
import {
  createContext,
  memo,
  use,
  useDeferredValue,
  useMemo,
  useState,
  type ReactNode,
} from "react";
import { Platform } from "react-native";

import { useRankedList } from "@/hooks/useRankedList";
import { useScreenInsets } from "@/hooks/useScreenInsets";

import { ResultRow, type ListedResult } from "./ResultRow";

/** About as many rows as fit above a phone's keyboard. */
const TOP_ROW_COUNT = 4;
/** A little more than a phone's screen. */
const FIRST_PAGE_ROW_COUNT = 12;
const DRAW_DISTANCE = 120;
/** On the web "on-drag" blurs the field at any scroll, also when a keystroke resets the list. */
const KEYBOARD_DISMISS_MODE = Platform.OS === "web" ? "none" : "on-drag";

/** Lets the header and footer change without rendering the FlashList around them. */
const SlotContext = createContext<{ header?: ReactNode; footer?: ReactNode }>({});
const HeaderSlot = () => use(SlotContext).header;
const FooterSlot = () => use(SlotContext).footer;

interface ResultListProps {
  results: readonly ListedResult[];
  heading?: ReactNode;
  footer?: ReactNode;
}

/** A keystroke renders only the top rows. The virtualised rest follows in the background. */
export function ResultList({ results, heading, footer }: ResultListProps) {
  const deferredResults = useDeferredValue(results);
  const header = (
    <>
      {heading}
      {results.slice(0, TOP_ROW_COUNT).map((result, index) => (
        <ResultRow
          key={index}
          {...result}
          isFirst={index === 0}
          isLast={index === results.length - 1}
        />
      ))}
    </>
  );
  return (
    <SlotContext value={{ header, footer }}>
      <RemainingRows results={deferredResults} />
    </SlotContext>
  );
}

const RemainingRows = memo(function RemainingRows({ results }: Pick<ResultListProps, "results">) {
  const { bottom } = useScreenInsets();
  // Until it scrolls, FlashList disregards its header and would render rows far below the screen.
  const [expandedResults, setExpandedResults] = useState<typeof results>();
  const rowLimit = results === expandedResults ? Infinity : FIRST_PAGE_ROW_COUNT;
  const rows = useMemo(() => results.slice(TOP_ROW_COUNT, rowLimit), [results, rowLimit]);
  const expandList = () => setExpandedResults(results);
  const listProps = useRankedList(results);
  return (
    <FlashList
      {...listProps}
      data={rows}
      onScroll={expandList}
      onEndReached={expandList}
      onEndReachedThreshold={0}
      role="group"
      aria-label="Results"
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottom }}
      ListHeaderComponent={HeaderSlot}
      ListFooterComponent={FooterSlot}
      renderItem={({ item, index }) => (
        <ResultRow {...item} isFirst={false} isLast={index === rows.length - 1} />
      )}
    />
  );
});
