import { getDictionaryForms } from "../../core/src/search/conjugation.ts";
import { PENALTIES } from "../../core/src/search/costs.ts";
import { groupByKeys } from "../content/group-by.ts";
import type { Term } from "./entries.ts";
import { createReadingKey } from "./reading-terms.ts";

/** Captures the reading in the entry of a word that is one kanji with okurigana, such as 書く. */
const INFLECTING_WORD = /^\p{Script=Han}\p{Script=Hiragana}+ (\S+)/u;

function isDictionaryForm({ key, entry }: Term): boolean {
  const hasOkurigana = entry.kind === "reading" && entry.text.includes(".");
  const reading = hasOkurigana ? entry.text : INFLECTING_WORD.exec(entry.text)?.[1];
  return reading !== undefined && key === createReadingKey(reading);
}

/**
 * A query is deconjugated only when nothing matches it exactly. So this lists the verbs and
 * adjectives whose conjugated form is another word's key: かいて is 買い手, but mostly 書いて.
 */
export function listConjugationTerms(readingTerms: readonly Term[]): Term[] {
  const termsByForm = groupByKeys(readingTerms.filter(isDictionaryForm), (term) => [term.key]);
  return [...new Set(readingTerms.map((term) => term.key))].flatMap((key) =>
    getDictionaryForms(key)
      .flatMap((form) => termsByForm.get(form) ?? [])
      .map(({ cost, entry }) => {
        const penalty = entry.kind === "reading" ? PENALTIES.ambiguousConjugation : 0;
        return { key, cost: cost + penalty, entry };
      }),
  );
}
