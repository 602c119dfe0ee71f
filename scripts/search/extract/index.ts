// Usage: npm run content:search
import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { gunzipSync } from "node:zlib";

import { ROOT_DIRECTORY } from "../../content/files.ts";
import { loadContent } from "../../content/load-content.ts";
import {
  SEARCH_TABLES,
  type SearchColumn,
  type SearchRow,
  type SearchTableName,
} from "../files.ts";
import { extractDictionary } from "./dictionary.ts";
import { readEucJpLines } from "./euc-jp.ts";
import { readMorphemes } from "./ipadic.ts";
import { extractKanji, listKanjidicVariantPairs } from "./kanjidic2.ts";
import { extractSurnames } from "./surnames.ts";
import {
  extractVariants,
  listKanjiumVariantPairs,
  listSpellingVariantPairs,
  listUnihanVariantPairs,
  NAME_FORM_PAIRS,
} from "./variants.ts";

// The defaults are those of Debian's edict, enamdict, kanjidic-xml, mecab-ipadic and unicode-data.
const { values: directories } = parseArgs({
  options: {
    edict: { type: "string", default: "/usr/share/edict" },
    ipadic: { type: "string", default: "/usr/share/mecab/dic/ipadic" },
    unihan: { type: "string", default: "/usr/share/unicode" },
  },
});

function writeTable<Name extends SearchTableName>(name: Name, rows: SearchRow<Name>[]): void {
  const { file } = SEARCH_TABLES[name];
  const columns: readonly SearchColumn<Name>[] = SEARCH_TABLES[name].columns;
  if (rows.length === 0) throw new Error(`The sources have no rows for ${file}`);
  const lines = [columns, ...rows.map((row) => columns.map((column) => row[column]))];
  const text = lines.map((cells) => `${cells.join("\t")}\n`).join("");
  writeFileSync(path.join(ROOT_DIRECTORY, file), text);
  console.log(`Wrote ${rows.length} rows to ${file}.`);
}

const edictLines = readEucJpLines(path.join(directories.edict, "edict"));
const enamdictLines = readEucJpLines(path.join(directories.edict, "enamdict"));
const kanjidicXml = gunzipSync(
  readFileSync(path.join(directories.edict, "kanjidic2.xml.gz")),
).toString();
const morphemes = readMorphemes(directories.ipadic);
const unihanText = execFileSync(
  "bzcat",
  ["Unihan_Variants.txt.bz2", "Unihan_OtherMappings.txt.bz2"],
  { cwd: directories.unihan, encoding: "utf8", maxBuffer: Infinity },
);
const { commonWords } = loadContent(ROOT_DIRECTORY).content;

writeTable("dictionary", extractDictionary(edictLines, morphemes, commonWords));
writeTable("kanji", extractKanji(kanjidicXml));
writeTable("surnames", extractSurnames(enamdictLines, morphemes));
writeTable(
  "variants",
  extractVariants({
    KANJIDIC2: listKanjidicVariantPairs(kanjidicXml),
    Kanjium: listKanjiumVariantPairs(),
    Unihan: listUnihanVariantPairs(unihanText),
    Sumizora: NAME_FORM_PAIRS,
    EDICT: listSpellingVariantPairs(edictLines),
  }),
);
