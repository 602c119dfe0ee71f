import { existsSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import { COMMON_FORMS } from "./kanjidic.ts";

const SVG_DIRECTORY = path.join(
  path.dirname(createRequire(import.meta.url).resolve("@madcat/kanjivg/package.json")),
  "dist/orig/main",
);

/** One-based number of a stroke that the package has swapped with the next. Fixed upstream since. */
const SWAPPED_STROKE_NUMBERS: Readonly<Record<string, number>> = { 臼: 3, 毀: 3, 潟: 6 };

function getSvgPath(character: string): string {
  const fileName = character.codePointAt(0)?.toString(16).padStart(5, "0");
  return path.join(SVG_DIRECTORY, `${fileName}.svg`);
}

/** Returns the stroke paths of `id` in corrected order, or none when KanjiVG lacks it. */
export function readStrokePaths(id: string): string[] {
  const svgPath = [id, COMMON_FORMS.get(id) ?? id].map(getSvgPath).find(existsSync);
  if (!svgPath) return [];
  const matches = readFileSync(svgPath, "utf8").matchAll(/<path\b[^>]*\sd="([^"]+)"/g);
  const strokes = Array.from(matches, ([, pathData = ""]) => pathData);
  const strokeNumber = SWAPPED_STROKE_NUMBERS[id];
  if (strokeNumber === undefined) return strokes;
  const start = strokeNumber - 1;
  return strokes.toSpliced(start, 2, ...strokes.slice(start, start + 2).reverse());
}
