import { isQueryTooLong, SEARCH_LENGTH_LIMIT, type SearchAnswer } from "@sumizora/core";

import { EmptyState } from "@/components/ui/EmptyState";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { formatNumber } from "@/services/format";

const MAX_NAMED_KANJI_COUNT = 5;

const TOO_LONG = {
  icon: "cut-outline",
  title: "That’s too much text",
  message: `Search up to ${formatNumber(SEARCH_LENGTH_LIMIT)} characters at a time.`,
} as const;

export function NoResults({ query, answer }: { query: string; answer: SearchAnswer }) {
  const state = isQueryTooLong(query)
    ? TOO_LONG
    : ({
        icon: "search-outline",
        title: "No kanji match",
        message: explainNoMatch(answer),
      } as const);
  useAnnouncement(state.title);
  return <EmptyState {...state} />;
}

function explainNoMatch({ otherKanji, filters, words }: SearchAnswer): string {
  if (otherKanji.length > 0) {
    const subject = otherKanji.length > MAX_NAMED_KANJI_COUNT ? "These" : otherKanji.join("、");
    const verb = otherKanji.length === 1 ? "isn’t" : "aren’t";
    return `${subject} ${verb} among the 2,136 jōyō kanji that Sumizora teaches.`;
  }
  if (filters.length > 0) return "Remove a filter to see more.";
  if (words.length > 0) return "That’s written without any of the 2,136 jōyō kanji.";
  return "Check the spelling, or try Parts or Draw.";
}
