import { describe, expect, test } from "vitest";

import { parseTsv } from "../../content/tsv.ts";
import { collectErrors } from "./fixtures.ts";

const COLUMNS = ["item", "note"];
const CLEAN_TEXT = 'item\tnote\n学\tRead がく, as in "school"\n木\t\n';

function parseValues(input) {
  const rows = parseTsv(Buffer.from(input), "notes.tsv", COLUMNS, (...error) =>
    expect.fail(error.join()),
  );
  return rows.map((row) => [row.item, row.note]);
}

describe("parseTsv", () => {
  test.each([
    ["clean text", CLEAN_TEXT],
    ["CRLF", CLEAN_TEXT.replaceAll("\n", "\r\n")],
    ["CR", CLEAN_TEXT.replaceAll("\n", "\r")],
    ["mixed line endings", CLEAN_TEXT.replace("\n", "\r\n")],
    ["a BOM", `\ufeff${CLEAN_TEXT}`],
    ["UTF-16", Buffer.from(`\ufeff${CLEAN_TEXT.replaceAll("\n", "\r\n")}`, "utf16le")],
    ["decomposed kana", CLEAN_TEXT.normalize("NFD")],
    ["blank rows", CLEAN_TEXT.replaceAll("\n", "\n\n \t\n")],
    ["stray spaces", CLEAN_TEXT.replaceAll(" ", " \u00a0").replaceAll("\t", "\u3000\t ")],
    ["empty trailing columns", CLEAN_TEXT.replaceAll("\n", "\t\t\n")],
    ["trimmed trailing tabs", CLEAN_TEXT.trimEnd()],
    ["quoted cells", '"item"\t"note"\n学\t"Read がく, as in ""school"""\n木\t""\n'],
    ["reordered and added columns", 'Note\tDone\tItem\nRead がく, as in "school"\tyes\t学\n\t\t木'],
  ])("reads a table with %s", (_name, input) => {
    expect(parseValues(input)).toEqual([
      ["学", 'Read がく, as in "school"'],
      ["木", ""],
    ]);
  });

  test.each(['"Stop!" he says.', '"Stop," he says, "now."'])(
    "keeps the quotation marks of %s",
    (note) => {
      expect(parseValues(`item\tnote\n止\t${note}\n`)).toEqual([["止", note]]);
    },
  );

  test.each([
    ["commas", "item,note\n木,tree\n", /whole file: .*tab-separated columns.*item, note/],
    ["no content", "", /whole file: the first row/],
    ["a repeated column", "item\tnote\tnote\n", /whole file: .*once each/],
    ["an extra tab", "item\tnote\r\n\r\n木\t\ttree\r\n", /line 3: "tree" is in no column/],
    [
      "an unclosed quote",
      'item\tnote\n\n木\t"tree\n日\tsun\n',
      /line 3: .*unclosed quotation mark/,
    ],
    ["a line break in a cell", 'item\tnote\n木\t"a\ntree"\n', /line 2: a cell has a line break/],
    ["Shift JIS", Buffer.from("item\tnote\n\x96\xd8\ttree\n", "latin1"), /line 2: .*UTF-8/],
  ])("refuses a table with %s", (_name, input, expected) => {
    expect(collectErrors(parseTsv, Buffer.from(input), "notes.tsv", COLUMNS)).toEqual([
      expect.stringMatching(expected),
    ]);
  });
});
