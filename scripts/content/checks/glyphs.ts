import { type Definitions, getNamingFile } from "../definitions.ts";
import type { ReportError } from "../errors.ts";
import type { Content } from "../read-content.ts";
import { createGlyphTest, readSourceFont } from "../sources/font-files.ts";

/** Checks that a bundled font has every character of the content tables' text. */
export function checkGlyphs(
  content: Content,
  definitions: Definitions,
  reportError: ReportError,
): void {
  const glyphTests = [readSourceFont("Inter-Regular"), readSourceFont("NotoSansJP")].map(
    createGlyphTest,
  );

  function checkText(file: string, entry: string, text: string): void {
    for (const character of new Set(text)) {
      if (glyphTests.some((hasGlyph) => hasGlyph(character))) continue;
      const codePoint = character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, "0");
      reportError(
        file,
        entry,
        `"${character}" (U+${codePoint}) cannot be typeset: no bundled font has it`,
      );
    }
  }

  for (const item of definitions.values()) {
    checkText(getNamingFile(item), item.id, item.meanings.join("") + (item.partName ?? ""));
  }
  for (const { file, item, words } of content.vocabulary.values()) {
    checkText(file, item, words.map((word) => word.text + word.gloss).join(""));
  }
  for (const row of content.notes.values()) checkText(row.file, row.item, row.note);
  for (const row of content.partNotes) checkText(row.file, `line ${row.line}`, row.note);
  for (const row of content.stories.values()) checkText(row.file, row.item, row.story);
}
