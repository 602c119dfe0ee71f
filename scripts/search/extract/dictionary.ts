import type { WordClass } from "../../../core/src/search/words/types.ts";
import { groupByKeys } from "../../content/group-by.ts";
import { KANJI_PATTERN, parseSenses } from "../../content/sources/edict.ts";
import { filterSenses, type Sense } from "../../content/sources/sense-filter.ts";
import type { CommonWord } from "../../content/words/common-words.ts";
import { removeRemarks } from "../../content/words/remarks.ts";
import type { SearchRow } from "../files.ts";
import { getWordKey } from "../word-key.ts";
import type { Morpheme } from "./ipadic.ts";

interface EdictEntry {
  text: string;
  reading: string;
  isCommon: boolean;
  senses: Sense[];
}

const ENTRY_PATTERN =
  /^([\p{Script=Han}ぁ-ゖァ-ヺー]+) (?:\[([ぁ-ゖァ-ヺー]+)\] )?\/(.+?)\/(\(P\)\/)?$/u;
const OUTDATED_FORM_TAG = /^[io][kK]$/;
/** Such a sense is not a word on its own. */
const BOUND_TAG = /^(?:(?:n-)?(?:suf|pref)|ctr|prt|aux.*|cop.*)$/;
const FREE_TAG = /^(?:n|n-t|n-adv|pn|adj-.+|adv.*|v[15ks].*|exp|int|conj|num)$/;

/** The first that fits a tag of the main sense decides. */
const CLASS_TAGS: [WordClass, RegExp][] = [
  ["ichidan", /^v1/],
  ["godan", /^v5/],
  ["kuru", /^vk$/],
  ["suru", /^vs-[is]$/],
  ["adjective", /^adj-i$/],
  ["adverbial", /^(?:n-t|n-adv|adv|pn|adj-pn|conj|int|exp)$/],
];

const AFFIXES = [
  { wordClass: "suffix", partOfSpeech: /^名詞,接尾,(?!助数詞)/, tag: /suf$/ },
  { wordClass: "prefix", partOfSpeech: /^接頭詞/, tag: /pref$/ },
] as const;

/** How many glosses each sense of a common word keeps. Any other word keeps two in all. */
const COMMON_GLOSS_COUNTS = [4, 2, 1];
const MAX_SHORT_GLOSS_LENGTH = 24;

const hasTag = ({ tags }: Sense, pattern: RegExp) => tags.some((tag) => pattern.test(tag));

function parseEntry(line: string): EdictEntry[] {
  const [, text, reading = text, body, commonMark] = ENTRY_PATTERN.exec(line) ?? [];
  if (!text || !reading || !body) return [];
  const senses = filterSenses(parseSenses(body));
  if (!senses[0] || (!commonMark && hasTag(senses[0], OUTDATED_FORM_TAG))) return [];
  return [{ text, reading, isCommon: commonMark !== undefined, senses }];
}

function getWordClass(senses: readonly Sense[]): WordClass {
  const mainClass = CLASS_TAGS.find(([, tag]) => hasTag(senses[0]!, tag))?.[0];
  return mainClass ?? (senses.some((sense) => hasTag(sense, /^vs$/)) ? "verbalNoun" : "noun");
}

/** Only the first gloss may be a long definition. */
function formatGlosses(senses: readonly Sense[], counts: readonly number[]): string {
  const glosses = counts
    .flatMap((count, index) => senses[index]?.glosses.slice(0, count) ?? [])
    .map((gloss) => removeRemarks(gloss).replaceAll('"', "") || gloss)
    .filter((gloss, index) => index === 0 || gloss.length <= MAX_SHORT_GLOSS_LENGTH);
  return [...new Set(glosses)].join("; ");
}

function listAffixRows(
  entriesByKey: ReadonlyMap<string, EdictEntry[]>,
  morphemes: readonly Morpheme[],
): SearchRow<"dictionary">[] {
  return AFFIXES.flatMap(({ wordClass, partOfSpeech, tag }) => {
    const entries = morphemes
      .filter((morpheme) => partOfSpeech.test(morpheme.partOfSpeech))
      .flatMap((morpheme) => entriesByKey.get(getWordKey(morpheme)) ?? [])
      .filter(({ text }) => KANJI_PATTERN.test(text));
    return Array.from(groupByKeys(entries, ({ text }) => [text]).values(), (homographs) => {
      const { text, reading, senses } = homographs[0]!;
      const sense = senses.find((candidate) => hasTag(candidate, tag)) ?? senses[0]!;
      const glosses = formatGlosses([sense], [2]);
      return { word: text, reading, class: wordClass, tags: "", glosses };
    });
  });
}

/**
 * Returns EDICT's common words, then its other words in kanji that IPAdic has too, commonest first,
 * then the affixes. Of the readings of one spelling, all but the likeliest are tagged "secondary".
 */
export function extractDictionary(
  edictLines: readonly string[],
  morphemes: readonly Morpheme[],
  commonWords: readonly CommonWord[],
): SearchRow<"dictionary">[] {
  const ranks = new Map(commonWords.map((word) => [getWordKey(word), word.rank]));
  const freeMorphemes = groupByKeys(
    morphemes.filter(({ partOfSpeech }) => !/接尾|接頭詞|人名/.test(partOfSpeech)),
    (morpheme) => [getWordKey(morpheme)],
  );
  const getRank = (entry: EdictEntry) => ranks.get(getWordKey(entry)) ?? ranks.size + 1;
  const getCorpusCost = (entry: EdictEntry) =>
    freeMorphemes.get(getWordKey(entry))?.[0]?.cost ?? Number.MAX_SAFE_INTEGER;
  const compareInCorpus = (a: EdictEntry, b: EdictEntry) =>
    Number(b.isCommon) - Number(a.isCommon) || getCorpusCost(a) - getCorpusCost(b);

  const entriesByKey = groupByKeys(
    edictLines.flatMap(parseEntry).sort(compareInCorpus),
    (entry) => [getWordKey(entry)],
  );
  const isFree = (sense: Sense) => hasTag(sense, FREE_TAG) || !hasTag(sense, BOUND_TAG);
  const words = [...entriesByKey.values()]
    .flatMap((entries) => entries.find(({ senses }) => senses.some(isFree)) ?? [])
    .filter((word) => word.isCommon || freeMorphemes.has(getWordKey(word)))
    .filter(({ text, isCommon }) => KANJI_PATTERN.test(text) || (isCommon && text.length > 1));
  const homographs = groupByKeys(words, ({ text }) => [text]);

  const wordRows = words
    .toSorted((a, b) => getRank(a) - getRank(b))
    .map((word) => {
      const senses = word.senses.filter(isFree);
      const tags = [
        word.isCommon && "common",
        hasTag(senses[0]!, /^uk$/) && "kana",
        homographs.get(word.text)![0] !== word && "secondary",
      ];
      return {
        word: word.text,
        reading: word.reading,
        class: getWordClass(senses),
        tags: tags.filter(Boolean).join(" "),
        glosses: formatGlosses(senses, word.isCommon ? COMMON_GLOSS_COUNTS : [2]),
      };
    });
  return [...wordRows, ...listAffixRows(entriesByKey, morphemes)];
}
