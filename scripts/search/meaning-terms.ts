import type { Kanji } from "../../core/src/catalogue/types.ts";
import { PENALTIES } from "../../core/src/search/costs.ts";
import {
  DEGREE_SUFFIX,
  getBaseForms,
  INFLECTION_SUFFIX,
  toMeaningKey,
} from "../../core/src/search/english.ts";
import { normalizeText } from "../../core/src/search/normalize.ts";
import { removeRemarks } from "../content/words/remarks.ts";
import { listIrregularForms, listRegionalSpellings } from "./english-variants.ts";
import type { Entry, Term } from "./entries.ts";
import { getCost, type WithRarity } from "./rarity.ts";

const STOP_WORDS = new Set(
  "a an and as at be by etc for from in into no of on ones or the to with".split(" "),
);

const NUMERALS = new Map([
  ...[..."零一二三四五六七八九十"].map((id, value) => [id, String(value)] as const),
  ["百", "100"],
  ["千", "1000"],
  ["万", "10000"],
]);

export function createMeaningKey(meaning: string): string {
  return toMeaningKey(normalizeText(meaning));
}

function isRegularForm(form: string, baseForm: string): boolean {
  return [INFLECTION_SUFFIX, DEGREE_SUFFIX].some((suffix) =>
    getBaseForms(form, suffix).includes(baseForm),
  );
}

export function createMeaningTerms(meaning: string, cost: number, entry: Entry): Term[] {
  const key = createMeaningKey(meaning);
  const irregularForms = listIrregularForms(key).filter((form) => !isRegularForm(form, key));
  return [
    { key, cost, entry },
    ...listRegionalSpellings(key).map((spelling) => ({
      key: spelling,
      cost: cost + PENALTIES.regionalSpelling,
      entry,
    })),
    ...irregularForms.map((form) => ({ key: form, cost: cost + PENALTIES.inflection, entry })),
  ];
}

export function listItemMeaningTerms(item: WithRarity<Kanji>, itemIndex: number): Term[] {
  const { id, keyword, meanings, partName, isRadical, rarity } = item;

  function listTerms(kind: Entry["kind"], text: string, cost: number): Term[] {
    const entry = { kind, text, itemIndexes: [itemIndex] };
    const phrase = removeRemarks(text);
    const words = createMeaningKey(phrase)
      .split(" ")
      .filter((word) => !STOP_WORDS.has(word));
    return [
      { key: createMeaningKey(text), cost, entry },
      ...createMeaningTerms(phrase, cost, entry),
      ...words.flatMap((word) => createMeaningTerms(word, getCost("meaningWord", rarity), entry)),
    ];
  }

  const meaningCost = getCost("meaning", rarity);
  const numeral = NUMERALS.get(id);
  return [
    ...listTerms("meaning", keyword, getCost(isRadical ? "componentName" : "keyword", rarity)),
    ...meanings
      .slice(1)
      .flatMap((meaning, index) =>
        listTerms("meaning", meaning, meaningCost + index * PENALTIES.laterMeaning),
      ),
    ...(partName && !meanings.includes(partName)
      ? listTerms("partName", partName, meaningCost)
      : []),
    ...(numeral ? listTerms("meaning", numeral, meaningCost) : []),
  ];
}
