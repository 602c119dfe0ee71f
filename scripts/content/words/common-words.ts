import type { ReportError } from "../errors.ts";
import { splitList, type TsvRow } from "../tsv.ts";

export interface CommonWord {
  text: string;
  reading: string;
  /** 1 for the commonest word. */
  rank: number;
  /** True when the word is usually written in kana. */
  isUsuallyKana: boolean;
  /** The glosses of each sense, main sense first. */
  senses: string[][];
}

export const COMMON_WORD_COLUMNS = ["word", "reading", "rank", "usually_kana", "senses"] as const;

export function parseCommonWords(
  rows: readonly TsvRow<(typeof COMMON_WORD_COLUMNS)[number]>[],
  reportError: ReportError,
): CommonWord[] {
  return rows.map((row) => {
    if (!row.word || !row.reading || !row.senses || !/^[1-9]\d*$/.test(row.rank)) {
      reportError(
        row.file,
        `line ${row.line}`,
        "expected word, reading, senses and an integer rank",
      );
    }
    return {
      text: row.word,
      reading: row.reading,
      rank: Number(row.rank),
      isUsuallyKana: row.usually_kana === "yes",
      senses: splitList(row.senses, "/").map((sense) => splitList(sense, ";")),
    };
  });
}

export function formatCommonWords(words: readonly CommonWord[]): string {
  const rows = words.map((word) => [
    word.text,
    word.reading,
    word.rank,
    word.isUsuallyKana ? "yes" : "",
    word.senses.map((glosses) => glosses.join("; ")).join(" / "),
  ]);
  return [COMMON_WORD_COLUMNS, ...rows].map((cells) => `${cells.join("\t")}\n`).join("");
}
