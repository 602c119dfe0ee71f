import { readdirSync } from "node:fs";
import path from "node:path";

import { toHiragana } from "wanakana";

import { readEucJpLines } from "./euc-jp.ts";

export interface Morpheme {
  text: string;
  reading: string;
  /** IPAdic's four levels, such as "名詞,固有名詞,人名,姓". */
  partOfSpeech: string;
  /** Lower is commoner in IPAdic's corpus. */
  cost: number;
}

/** Returns the uninflected entries of mecab-ipadic, commonest first. */
export function readMorphemes(directory: string): Morpheme[] {
  return readdirSync(directory)
    .filter((name) => name.endsWith(".csv"))
    .flatMap((name) => readEucJpLines(path.join(directory, name)))
    .map((line) => line.split(","))
    .filter((cells) => cells[0] === cells[10])
    .map((cells) => ({
      text: cells[0]!,
      reading: toHiragana(cells[11]!, { convertLongVowelMark: false }),
      partOfSpeech: cells.slice(4, 8).join(),
      cost: Number(cells[3]),
    }))
    .sort((a, b) => a.cost - b.cost);
}
