import { removeRepeatedWords, type Finder } from "@sumizora/core";

import { ResourcePending } from "@/components/ui/ResourcePending";
import { textReaderResource } from "@/services/finder";

import { FilterChips } from "./FilterChips";
import { NoResults } from "./NoResults";
import { listAnswerRows } from "./result-rows";
import { ResultList } from "./ResultList";
import { TextCard } from "./TextCard";
import { useTextReader } from "./useTextReader";

interface QueryResultsProps {
  finder: Finder;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function QueryResults({ finder, query, onChangeQuery }: QueryResultsProps) {
  const answer = finder.answerQuery(query);
  const { results, filters, hasWrittenWords } = answer;
  const textWords = useTextReader(hasWrittenWords)?.splitIntoWords(query);
  const words = textWords ? removeRepeatedWords(textWords) : answer.words;
  return (
    <ResultList
      // Each query starts at the top.
      key={query}
      rows={listAnswerRows(answer, words)}
      header={
        <>
          {filters.length > 0 && (
            <FilterChips
              filters={filters}
              resultCount={results.length}
              onChangeQuery={onChangeQuery}
            />
          )}
          {hasWrittenWords && !textWords && <ResourcePending resource={textReaderResource} />}
          {textWords && <TextCard finder={finder} text={query} words={textWords} />}
          {results.length === 0 && <NoResults query={query} answer={answer} />}
        </>
      }
    />
  );
}
