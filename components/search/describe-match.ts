import {
  formatReading,
  formatWordRomaji,
  getCatalogueIndex,
  getItems,
  getPartName,
  parseWordEntry,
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

/** Says why `item` matched, unless that is obvious. */
export function describeMatch(
  item: KanjiSummary,
  { kind, text }: Omit<SearchResult, "id">,
  romajiEnabled: boolean,
): MatchDescription | undefined {
  switch (kind) {
    case "character":
    case "filter":
      return undefined;
    case "variant":
      return { prefix: "also written ", highlight: text };
    case "meaning":
      return { prefix: "means ", highlight: text };
    case "partName":
      return { prefix: "called ", highlight: text, suffix: " as a part" };
    case "reading":
      return { prefix: "reads ", highlight: formatReading(text, romajiEnabled) };
    case "word": {
      const word = parseWordEntry(text);
      const reading = romajiEnabled ? `${word.reading} ${formatWordRomaji(word)}` : word.reading;
      return { prefix: "in ", highlight: `${word.text} ${reading}`, suffix: ` ${word.gloss}` };
    }
    case "topic":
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
