import { PENALTIES } from "../../core/src/search/costs.ts";
import { parseWordEntry } from "../../core/src/search/entries.ts";
import { spellInKana } from "../../core/src/search/reading-key.ts";
import { deinflect, getFormsCost } from "../../core/src/search/words/deinflect.ts";
import { groupByKeys } from "../content/group-by.ts";
import type { Term } from "./entries.ts";
import { createReadingKey } from "./reading-terms.ts";

/** Leaves out bare stems and commands, which most short keys could be. */
const MAX_FORMS_COST = 45;
const MAX_TERM_COST = 250;

function isDictionaryForm({ key, cost, entry }: Term): boolean {
  if (!entry.wordClass || entry.wordClass === "noun" || cost > MAX_TERM_COST) return false;
  const reading = entry.kind === "word" ? parseWordEntry(entry.text).reading : entry.text;
  return key === createReadingKey(reading);
}

/**
 * A query is deinflected only when nothing matches it exactly. So this lists the verbs and
 * adjectives whose conjugated form is another word's key: かいて is 買い手, but mostly 書いて.
 */
export function listConjugationTerms(
  readingTerms: readonly Term[],
  keys: Iterable<string>,
): Term[] {
  const termsByForm = groupByKeys(readingTerms.filter(isDictionaryForm), ({ key, entry }) => [
    spellInKana(key) + entry.wordClass,
  ]);
  return [...new Set(keys)].flatMap((key) => {
    const kana = spellInKana(key);
    return (kana === "" ? [] : deinflect(kana))
      .filter(({ forms }) => getFormsCost(forms) <= MAX_FORMS_COST)
      .flatMap(({ text, wordClass, forms }) =>
        (termsByForm.get(text + wordClass) ?? []).map(({ cost, entry }) => {
          const penalty = entry.kind === "reading" ? PENALTIES.ambiguousConjugation : 0;
          return { key, cost: cost + penalty + getFormsCost(forms), entry };
        }),
      );
  });
}
