import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { onTestFinished } from "vitest";

import { createErrorLog } from "../../content/errors.ts";
import { parsePartNotation } from "../../content/part-notation.ts";
import { readStrokePaths } from "../../content/sources/kanjivg.ts";

export const STORY_FILE = "content/stories/test.tsv";

/** Returns an N5 kanji with its real strokes, unless `overrides` says otherwise. */
export function createItem(id, keyword, partNotation = "", overrides = {}) {
  const parts = parsePartNotation(partNotation);
  return {
    id,
    keyword,
    meanings: [keyword],
    aliases: [],
    jlptLevel: overrides.isRadical ? null : 5,
    isRadical: false,
    strokes: overrides.strokes ?? readStrokePaths(id),
    parts,
    componentIds: [...new Set(parts.map((part) => part.id))],
    ...overrides,
  };
}

export function indexItems(...items) {
  return new Map(items.map((item) => [item.id, item]));
}

export function createTable(file, column, valuesByItem) {
  return new Map(
    Object.entries(valuesByItem).map(([item, value]) => [item, { file, item, [column]: value }]),
  );
}

/** Calls `check` with `args` and a reporter, and returns its errors as the build prints them. */
export function collectErrors(check, ...args) {
  const { errors, reportError } = createErrorLog();
  check(...args, reportError);
  return errors.map(({ file, entry, message }) => `${file}: ${entry}: ${message}`);
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "sumizora-content-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}
