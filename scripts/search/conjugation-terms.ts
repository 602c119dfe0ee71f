import { getDictionaryForms } from "../../core/src/search/conjugation.ts";
import { PENALTIES } from "../../core/src/search/costs.ts";
import { groupByKeys } from "../content/group-by.ts";
import type { Term } from "./entries.ts";
import { createReadingKey } from "./reading-terms.ts";

/**
 * A query is deconjugated only when nothing matches it exactly. So this lists the verbs and
 * adjectives whose conjugated form is another word's key: かいて is 買い手, but mostly 書いて.
 */
export function listConjugationTerms(readingTerms: readonly Term[]): Term[] {
  const inflectingTerms = groupByKeys(readingTerms, ({ key, entry }) =>
    entry.kind === "reading" && entry.text.includes(".") && key === createReadingKey(entry.text)
      ? [key]
      : [],
  );
  return [...new Set(readingTerms.map((term) => term.key))].flatMap((key) =>
    getDictionaryForms(key)
      .flatMap((form) => inflectingTerms.get(form) ?? [])
      .map(({ cost, entry }) => ({ key, cost: cost + PENALTIES.ambiguousConjugation, entry })),
  );
}
