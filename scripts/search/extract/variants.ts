import kanjidic from "kanji";

import { groupByKeys } from "../../content/group-by.ts";
import { JOYO_IDS } from "../../content/sources/kanjidic.ts";
import type { SearchRow } from "../files.ts";

const MIN_SOURCE_COUNT = 2;
/** Dictionaries list these as variants, but today's text uses each as a kanji of its own: 吊る, 琉球. */
const INDEPENDENT_KANJI = new Set("卍捌肆玖籐譚琉耀吊吃疋縲暸澹禦蕈鍼剋倖疏咨泛嚥愽仂");
const UNIHAN_VARIANT_FIELD =
  /\tk(?:(?:(?:Specialized)?Semantic|Z|Simplified)Variant|JinmeiyoKanji|JoyoKanji)\t/;

/** Forms from names and older print that Kanjium lacks. Like any source, this needs a second. */
export const NAME_FORM_PAIRS =
  "高髙 崎﨑 浜濵 清淸 青靑 歳歲 内內 説說 絶絕 姫姬 呉吳 娯娛 悦悅 税稅 鋭銳 閲閱 脱脫 尚尙 強强 桑桒 間閒 教敎 既旣 産產 告吿"
    .split(" ")
    .map((pair) => [...pair]);

export function listKanjiumVariantPairs(): string[][] {
  return Object.entries(kanjidic.related.variants()).flatMap(([character, variants]) =>
    variants.map((variant) => [character, variant]),
  );
}

export function listUnihanVariantPairs(unihanText: string): string[][] {
  return unihanText
    .split("\n")
    .filter((line) => line.startsWith("U+") && UNIHAN_VARIANT_FIELD.test(line))
    .flatMap((line) => {
      const [character, ...variants] = Array.from(line.matchAll(/U\+(\w+)/g), (match) =>
        String.fromCodePoint(Number.parseInt(match[1]!, 16)),
      );
      return variants.map((variant) => [character!, variant]);
    });
}

/** Returns the characters by which two spellings of one word or name differ: 学校 and 學校. */
export function listSpellingVariantPairs(dictionaryLines: readonly string[]): string[][] {
  const linesByEntry = groupByKeys(dictionaryLines, (line) => [
    line.slice(line.indexOf(" ")).replace(/\([io]K\) |\(P\)\//g, ""),
  ]);
  return [...linesByEntry.values()].flatMap((lines) => {
    const spellings = lines.map((line) => [...line.slice(0, line.indexOf(" "))]);
    return spellings.flatMap((spelling, index) =>
      spellings.slice(0, index).flatMap((other) => {
        const differences = spelling
          .map((character, offset) => [character, other[offset] ?? ""])
          .filter(([a, b]) => a !== b);
        return spelling.length === other.length && differences.length === 1 ? differences : [];
      }),
    );
  });
}

/** Maps each variant to the jōyō kanji that the most sources give for it, if at least two do. */
export function extractVariants(
  pairsBySource: Record<string, readonly string[][]>,
): SearchRow<"variants">[] {
  const claims = Object.entries(pairsBySource).flatMap(([source, pairs]) =>
    pairs.flatMap((pair) => {
      const characters = pair.map((character) => character.normalize("NFKC"));
      const kanji = characters.find((character) => JOYO_IDS.has(character));
      const variant = characters.find((character) => !JOYO_IDS.has(character));
      return kanji && variant && !INDEPENDENT_KANJI.has(variant)
        ? [{ variant, kanji, source }]
        : [];
    }),
  );
  const candidates = Array.from(
    groupByKeys(claims, ({ variant, kanji }) => [variant + kanji]).values(),
    (group) => ({ ...group[0]!, sources: [...new Set(group.map(({ source }) => source))] }),
  )
    .filter(({ sources }) => sources.length >= MIN_SOURCE_COUNT)
    .sort((a, b) => b.sources.length - a.sources.length);
  return Array.from(groupByKeys(candidates, ({ variant }) => [variant]).values(), (group) => {
    const { variant, kanji, sources } = group[0]!;
    return { variant, kanji, sources: sources.join(" ") };
  }).sort((a, b) => a.variant.codePointAt(0)! - b.variant.codePointAt(0)!);
}
