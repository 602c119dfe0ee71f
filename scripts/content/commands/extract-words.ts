import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { gunzipSync } from "node:zlib";

import { CONTENT_FILES, ROOT_DIRECTORY } from "../files.ts";
import { extractCommonWords } from "../sources/edict.ts";
import { formatCommonWords } from "../words/common-words.ts";

// The defaults are the files of Debian's edict and dict-freedict-jpn-eng packages.
const { values: options } = parseArgs({
  options: {
    edict: { type: "string", default: "/usr/share/edict/edict" },
    freedict: { type: "string", default: "/usr/share/dictd/freedict-jpn-eng.dict.dz" },
  },
});

const words = extractCommonWords(
  new TextDecoder("euc-jp").decode(readFileSync(options.edict)),
  gunzipSync(readFileSync(options.freedict)).toString(),
);
if (words.length === 0) throw new Error(`${options.edict} has no EDICT entries encoded as EUC-JP`);

writeFileSync(path.join(ROOT_DIRECTORY, CONTENT_FILES.commonWords), formatCommonWords(words));
console.log(`Wrote ${words.length} words to ${CONTENT_FILES.commonWords}.`);
