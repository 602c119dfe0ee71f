import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { create, type Font } from "fontkit";

/** The source of each bundled font, by its file name without ".ttf". */
const FONT_SOURCES = {
  "Inter-Regular": "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
  "Inter-SemiBold": "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
  "Inter-Bold": "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
  KleeOne: "@expo-google-fonts/klee-one/600SemiBold/KleeOne_600SemiBold.ttf",
  NotoSansJP: "@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf",
};

export type FontName = keyof typeof FONT_SOURCES;

export function readSourceFont(name: FontName): Buffer {
  return readFileSync(createRequire(import.meta.url).resolve(FONT_SOURCES[name]));
}

/** Returns a function that tells whether the font in `fontBytes` has a glyph for a character. */
export function createGlyphTest(fontBytes: Buffer): (character: string) => boolean {
  const font = create(fontBytes) as Font;
  return (character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}
