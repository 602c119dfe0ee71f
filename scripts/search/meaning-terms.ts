import type { Kanji } from "../../core/src/catalogue/types.ts";
import { PENALTIES } from "../../core/src/search/costs.ts";
import {
  DEGREE_SUFFIX,
  getBaseForms,
  INFLECTION_SUFFIX,
  toMeaningKey,
} from "../../core/src/search/english.ts";
import type { Entry } from "../../core/src/search/entries.ts";
import { normalizeText } from "../../core/src/search/normalize.ts";
import { splitList } from "../content/tsv.ts";
import { removeRemarks } from "../content/words/remarks.ts";
import { listIrregularForms, listRegionalSpellings } from "./english-variants.ts";
import type { Term } from "./entries.ts";
import type { SearchRow } from "./files.ts";
import { getCost, type WithRarity } from "./rarity.ts";

const STOP_WORDS = new Set(
  "a an and as at be by etc for from in into no of on ones or the to with".split(" "),
);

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
  const { keyword, meanings, partName, isRadical, rarity } = item;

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
  ];
}

/** `dictionaryMeanings` may repeat the item's own: the cheaper term replaces the other. */
export function listRareMeaningTerms(
  item: WithRarity<Kanji>,
  itemIndex: number,
  dictionaryMeanings: readonly string[],
): Term[] {
  return dictionaryMeanings.map((text) => ({
    key: createMeaningKey(text),
    cost: getCost("rareMeaning", item.rarity),
    entry: { kind: "meaning", text, itemIndexes: [itemIndex] },
  }));
}

export function listTopicTerms(
  row: SearchRow<"topics">,
  itemIndexesByCharacter: Record<string, number>,
): Term[] {
  const itemIndexes = splitList(row.kanji, " ").map((id) => itemIndexesByCharacter[id]!);
  return splitList(row.english, ";").flatMap((text) =>
    createMeaningTerms(text, getCost("topic", 0), { kind: "topic", text, itemIndexes }),
  );
}
