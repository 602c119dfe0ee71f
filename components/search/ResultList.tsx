import { createContext, use, useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { Platform, type LayoutChangeEvent } from "react-native";

import { VirtualList } from "@/components/ui/VirtualList";
import { useScreenInsets } from "@/hooks/useScreenInsets";

import { ResultRow, type ListedResult } from "./ResultRow";

/** About as many rows as fit above a phone's keyboard. */
const TOP_ROW_COUNT = 4;
/** The first page's rows below the screen. They cover the start of a scroll. */
const SPARE_ROW_COUNT = 2;
const MIN_ROW_HEIGHT = 62;
/** On the web "on-drag" blurs the field at any scroll, also when a keystroke shortens the list. */
const KEYBOARD_DISMISS_MODE = Platform.OS === "web" ? "none" : "on-drag";

/** Lets the header and footer change without rendering the list around them. */
const SlotContext = createContext<{ header?: ReactNode; footer?: ReactNode }>({});
const HeaderSlot = () => use(SlotContext).header;
const FooterSlot = () => use(SlotContext).footer;

interface ResultListProps {
  results: readonly ListedResult[];
  heading?: ReactNode;
  footer?: ReactNode;
}

/** A keystroke renders only the top rows. The rest of the first page follows in the background. */
export function ResultList({ results, heading, footer }: ResultListProps) {
  const deferredResults = useDeferredValue(results);
  const header = (
    <>
      {heading}
      {renderRows(results, 0, TOP_ROW_COUNT)}
    </>
  );
  return (
    <SlotContext value={{ header, footer }}>
      <RemainingRows results={deferredResults} />
    </SlotContext>
  );
}

/** The rows after the first page are virtualised, and are added when the list is first scrolled. */
function RemainingRows({ results }: Pick<ResultListProps, "results">) {
  const { bottom } = useScreenInsets();
  const [pageSize, setPageSize] = useState(TOP_ROW_COUNT);
  const [scrolledResults, setScrolledResults] = useState<typeof results>();
  const laterResults = useMemo(
    () => (results === scrolledResults ? results.slice(pageSize) : null),
    [pageSize, results, scrolledResults],
  );

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const rowCount = Math.ceil(nativeEvent.layout.height / MIN_ROW_HEIGHT) + SPARE_ROW_COUNT;
    // A page that shrank and grew with the keyboard would restart the list.
    setPageSize(Math.max(pageSize, rowCount));
  }

  return (
    <VirtualList
      role="group"
      aria-label="Results"
      data={laterResults}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottom }}
      onLayout={handleLayout}
      onScroll={() => setScrolledResults(results)}
      ListHeaderComponent={
        <>
          <HeaderSlot />
          {renderRows(results, TOP_ROW_COUNT, pageSize)}
        </>
      }
      ListFooterComponent={FooterSlot}
      renderItem={({ item }) => (
        <ResultRow {...item} isFirst={false} isLast={item === results.at(-1)} />
      )}
    />
  );
}

/** Keyed by rank, so that new results update the rows that are already mounted. */
function renderRows(results: readonly ListedResult[], start: number, end: number) {
  return results
    .slice(start, end)
    .map((result, index) => (
      <ResultRow
        key={index}
        {...result}
        isFirst={result === results[0]}
        isLast={result === results.at(-1)}
      />
    ));
}
