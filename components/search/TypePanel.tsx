import { isQueryTooLong, SEARCH_LENGTH_LIMIT, type Finder } from "@sumizora/core";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { Section } from "@/components/ui/Section";
import { GAP } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { formatNumber } from "@/services/format";

import { ExampleQueries } from "./ExampleQueries";
import { FinderPending } from "./FinderPending";
import { ResultList } from "./ResultList";
import { useRecentKanji } from "./useRecentKanji";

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

interface TypePanelProps {
  /** Undefined while the index loads. An empty query does not need it. */
  finder?: Finder;
  query: string;
  onPickExample: (query: string) => void;
}

/** Recent kanji and results share one list, so that the first keystroke does not mount another. */
export function TypePanel({ finder, query, onPickExample }: TypePanelProps) {
  const { recentKanji, clearRecent } = useRecentKanji();
  const results = useMemo(() => finder?.find(query) ?? [], [finder, query]);

  if (query.trim() !== "") {
    const emptyState = finder ? <NoResults query={query} /> : <FinderPending />;
    return <ResultList results={results} footer={results.length === 0 && emptyState} />;
  }

  const hasRecent = recentKanji.length > 0;
  return (
    <ResultList
      results={recentKanji}
      heading={
        hasRecent && <Section title="Recent" action={{ label: "Clear", onPress: clearRecent }} />
      }
      footer={
        <View style={hasRecent && styles.belowRecent}>
          <ExampleQueries onPick={onPickExample} />
        </View>
      }
    />
  );
}

function NoResults({ query }: { query: string }) {
  const state = isQueryTooLong(query) ? TOO_LONG : NO_MATCH;
  useAnnouncement(state.title);
  return <EmptyState {...state} />;
}

const styles = StyleSheet.create({
  belowRecent: { paddingTop: GAP },
});
