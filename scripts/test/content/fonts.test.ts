import { readFileSync } from "node:fs";
import path from "node:path";

import { create } from "fontkit";
import { expect, test } from "vitest";

import { loadCatalogue } from "../../../core/src/catalogue/load.ts";
import { ROOT_DIRECTORY } from "../../content/files.ts";
import { createGlyphTest } from "../../content/sources/font-files.ts";

const INTER_FONTS = ["Inter-Regular", "Inter-SemiBold", "Inter-Bold"];
const { items } = await loadCatalogue();

const readBundledFont = (name) =>
  readFileSync(path.join(ROOT_DIRECTORY, `assets/fonts/${name}.ttf`));

function findMissingCharacters(fontName, characters) {
  const hasGlyph = createGlyphTest(readBundledFont(fontName));
  return [...new Set(characters)].filter((character) => !hasGlyph(character));
}

test.each(["KleeOne", "NotoSansJP"])("%s has every item whose hasFontGlyph is true", (fontName) => {
  const ids = items.filter((item) => item.hasFontGlyph).map((item) => item.id);
  expect(findMissingCharacters(fontName, ids)).toEqual([]);
});

test("NotoSansJP has every example word, and typed kana and punctuation", () => {
  const wordText = items
    .flatMap((item) => item.words.map((word) => word.text + word.reading))
    .join("");
  expect(findMissingCharacters("NotoSansJP", `${wordText}ゔヴｷｭｳﾞ、。「」・ー〜Aō`)).toEqual([]);
});

test.each(INTER_FONTS)("%s has the interface's symbols", (fontName) => {
  expect(findMissingCharacters(fontName, "ōūéł·×−–…’“”→$£€¥₹")).toEqual([]);
});

test.each(INTER_FONTS)("%s has tabular figures", (fontName) => {
  const font = create(readBundledFont(fontName));
  expect(font.layout("1", ["tnum"]).advanceWidth).toBe(font.layout("8", ["tnum"]).advanceWidth);
});
