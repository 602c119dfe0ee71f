import {
  formatRomaji,
  getCatalogueIndex,
  getItems,
  getPartName,
  stripReadingMarks,
  type KanjiSummary,
  type SearchResult,
} from "@sumizora/core";

interface MatchDescription {
  prefix: string;
  highlight: string;
  suffix?: string;
}

function formatPart(part: KanjiSummary): string {
  return part.hasFontGlyph ? `${part.id} ${getPartName(part)}` : getPartName(part);
}

/** Returns the second line of a result row, which says why `item` matched. */
export function describeMatch(
  item: KanjiSummary,
  { kind, text }: Omit<SearchResult, "id">,
  romajiEnabled: boolean,
): MatchDescription {
  function formatReading(reading: string): string {
    const kana = stripReadingMarks(reading);
    return romajiEnabled ? `${kana} ${formatRomaji(reading)}` : kana;
  }

  switch (kind) {
    case "character":
      return { prefix: "you typed ", highlight: item.hasFontGlyph ? text : "this part" };
    case "variant":
      return { prefix: "also written ", highlight: text };
    case "meaning":
      return { prefix: "means ", highlight: text };
    case "partName":
      return { prefix: "called ", highlight: text, suffix: " as a part" };
    case "reading":
      return { prefix: "reads ", highlight: formatReading(text) };
    case "word": {
      const [word = "", reading = "", ...glossWords] = text.split(" ");
      return {
        prefix: "in ",
        highlight: `${word} ${formatReading(reading)}`,
        suffix: ` ${glossWords.join(" ")}`,
      };
    }
    case "topic":
    case "filter":
      return { prefix: "", highlight: text };
    case "parts": {
      const parts = getItems(getCatalogueIndex(), text.split(" "));
      return {
        prefix: parts.length === 1 ? "has part " : "has ",
        highlight: parts.map(formatPart).join(" + "),
      };
    }
  }
}
