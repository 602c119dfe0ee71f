import { cpSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { expect, test } from "vitest";

import { loadCatalogue } from "../../../core/src/catalogue/load.ts";
import { compileItems } from "../../content/compile.ts";
import { ROOT_DIRECTORY } from "../../content/files.ts";
import { loadContent } from "../../content/load-content.ts";
import { createTemporaryDirectory } from "./fixtures.ts";

const CONTENT_DIRECTORY = path.join(ROOT_DIRECTORY, "content");

/** Loads a copy of content/ after passing the text of each named file through its function. */
function loadEditedContent(editsByFile) {
  const rootDirectory = createTemporaryDirectory();
  cpSync(CONTENT_DIRECTORY, path.join(rootDirectory, "content"), { recursive: true });
  for (const [file, editText] of Object.entries(editsByFile)) {
    const filePath = path.join(rootDirectory, "content", file);
    writeFileSync(filePath, editText(readFileSync(filePath, "utf8")));
  }
  return loadContent(rootDirectory);
}

test("content saved with CRLF and a BOM compiles to the bundled catalogue", async () => {
  const files = readdirSync(CONTENT_DIRECTORY, { recursive: true }).filter((file) =>
    file.endsWith(".tsv"),
  );
  const addCrlfAndBom = (text) => `\ufeff${text.replaceAll("\n", "\r\n")}`;
  const { content, definitions, errors } = loadEditedContent(
    Object.fromEntries(files.map((file) => [file, addCrlfAndBom])),
  );
  const omitGeometry = (item) => ({
    ...item,
    star: undefined,
    strokes: undefined,
    rivals: undefined,
  });

  expect(errors).toEqual([]);
  expect(compileItems(content, definitions).map(omitGeometry)).toEqual(
    (await loadCatalogue()).items.map(omitGeometry),
  );
});

test("one run reports the errors of every file, each with its entry", () => {
  const { errors } = loadEditedContent({
    "keywords.tsv": (text) => text.replace(/^鬱\t.*\n/m, ""),
    "components.tsv": (text) => `${text}☃\tsnow figure\n☂\topen parasol\t\t\t木:3-9\n木\toak\n`,
    "parts.tsv": (text) => `${text.replace(/^休\t.*/m, "休\t亻+木")}木\t\n`,
    "notes.tsv": () => "item\tnote\n叱\tA note.\n木\tA 🌲.\n",
    "look-alikes.tsv": () => "group\n未末\n",
  });

  expect(errors.map(({ file, entry, message }) => `${file}: ${entry}: ${message}`)).toEqual(
    expect.arrayContaining([
      "content/keywords.tsv: 鬱: missing keyword",
      "content/components.tsv: ☃: cannot be drawn: KanjiVG lacks it; set strokes_from",
      'content/components.tsv: ☂: strokes_from is "木:3-9", but 木 has 4 strokes',
      "content/components.tsv: 木: is a jōyō kanji; remove this row",
      "content/parts.tsv: ☃: missing row; leave parts empty for an undivided item",
      'content/parts.tsv: 休: parts must be like "木:1,6-8 日:2-5", not "亻+木"',
      expect.stringMatching(/^content\/parts.tsv: 木: line \d+ repeats the item/),
      "content/notes.tsv: 叱: write 叱 in its official form, 𠮟",
      'content/notes.tsv: 木: "🌲" (U+1F332) cannot be typeset: no bundled font has it',
      "content/look-alikes.tsv: 未末: expected two or more space-separated items",
    ]),
  );
});

test("an unreadable table gives one error, not one for each item", () => {
  const { errors } = loadEditedContent({ "keywords.tsv": (text) => text.replaceAll("\t", ",") });
  expect(errors).toMatchObject([{ file: "content/keywords.tsv", entry: "whole file" }]);
});
