import type { Finder } from "@sumizora/core";
import { useDeferredValue } from "react";

import { Section } from "@/components/ui/Section";

import { ExampleQueries } from "./ExampleQueries";
import { FinderPending } from "./FinderPending";
import { QueryResults } from "./QueryResults";
import { listKanjiRows } from "./result-rows";
import { ResultList } from "./ResultList";
import { useRecentKanji } from "./useRecentKanji";

interface TypePanelProps {
  /** Undefined while the index loads. An empty query does not need it. */
  finder?: Finder;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function TypePanel({ finder, query, onChangeQuery }: TypePanelProps) {
  // A keystroke shows in the field before its results are computed.
  const deferredQuery = useDeferredValue(query);
  if (deferredQuery.trim() === "") return <Suggestions onChangeQuery={onChangeQuery} />;
  if (!finder) return <FinderPending />;
  return <QueryResults finder={finder} query={deferredQuery} onChangeQuery={onChangeQuery} />;
}

function Suggestions({ onChangeQuery }: Pick<TypePanelProps, "onChangeQuery">) {
  const { recentKanji, clearRecent } = useRecentKanji();
  return (
    <ResultList
      rows={listKanjiRows(recentKanji)}
      header={
        recentKanji.length > 0 ? (
          <Section title="Recent" action={{ label: "Clear", onPress: clearRecent }} />
        ) : undefined
      }
      footer={<ExampleQueries onPick={onChangeQuery} />}
    />
  );
}
