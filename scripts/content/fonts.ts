import subsetFont from "subset-font";

import type { CompiledItem } from "./compile.ts";
import type { OutputFile } from "./output-files.ts";
import { type FontName, readSourceFont } from "./sources/font-files.ts";

type CodePointRange = readonly [first: number, last: number];

const LATIN_RANGES: readonly CodePointRange[] = [
  [0x20, 0x17f], // Basic Latin, Latin-1 and Latin Extended-A
  [0x2000, 0x203a], // Spaces, dashes, quotation marks and the ellipsis
];
const SYMBOL_RANGES: readonly CodePointRange[] = [
  [0x20a0, 0x20bf], // Currency signs
  [0x2190, 0x2193], // Arrows
];
const SYMBOLS = "−≈≤≥™✓";
const JAPANESE_RANGES: readonly CodePointRange[] = [
  [0x3000, 0x30ff], // Punctuation, hiragana and katakana
  [0xff01, 0xff9f], // Full-width Latin and half-width katakana
];

/** Other OpenType features would keep alternate glyphs that the app never selects. */
const LAYOUT_FEATURES = ["ccmp", "kern", "mark", "mkmk", "tnum"];
/** The name table's licence text and URL, which the OFL requires each copy to carry. */
const LICENSE_NAME_IDS = [13, 14];

function expandRanges(ranges: readonly CodePointRange[]): string {
  return ranges
    .flatMap(([first, last]) =>
      Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
    )
    .join("");
}

async function buildFont(name: FontName, text: string): Promise<OutputFile> {
  const options = {
    targetFormat: "sfnt" as const,
    keepFeatures: LAYOUT_FEATURES,
    preserveNameIds: LICENSE_NAME_IDS,
    noHinting: true,
  };
  return {
    file: `assets/fonts/${name}.ttf`,
    bytes: await subsetFont(readSourceFont(name), text, options),
  };
}

/** Subsets each font to the characters of `items` and of `otherText`. The system draws the rest. */
export function buildFonts(
  items: readonly CompiledItem[],
  otherText: string,
): Promise<OutputFile[]> {
  const nonAsciiCharacters = (JSON.stringify(items) + otherText).match(/\P{ASCII}/gu);
  const contentText = [...new Set(nonAsciiCharacters)].join("");
  const latinText = expandRanges([...LATIN_RANGES, ...SYMBOL_RANGES]) + SYMBOLS + contentText;
  return Promise.all([
    buildFont("Inter-Regular", latinText),
    buildFont("Inter-SemiBold", latinText),
    buildFont("Inter-Bold", latinText),
    buildFont("KleeOne", items.map((item) => item.id).join(" ")),
    buildFont("NotoSansJP", expandRanges([...LATIN_RANGES, ...JAPANESE_RANGES]) + contentText),
  ]);
}
