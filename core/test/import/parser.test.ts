import { readFileSync } from "node:fs";

import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, test } from "vitest";

import { loadCatalogue, ownStoryTextSchema, parseKanjiList } from "../../src/index.ts";

const catalogue = await loadCatalogue();

const readFixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url), "utf8");
const parseFixture = (name, columnIndexes) =>
  parseKanjiList(readFixture(name), catalogue, columnIndexes);
const getSelection = (text) => parseKanjiList(text, catalogue).selectedIds.join("");

test.each([
  ["anki-kanji-notes.txt", "山川雨"],
  ["anki-vocabulary.txt", "学校食電車"],
  ["koohii-flashcards.csv", "一二"],
  ["koohii-stories.csv", "明名"],
  ["levels-semicolon.csv", "上下犬"],
  ["class-sheet.csv", "円時千"],
  ["old-forms.txt", "学国高黄戸"],
  ["comma-list.txt", "日月火水木金土"],
  ["prose.txt", "昨日友達映画見"],
])("%s selects %s", (name, expected) => {
  expect(getSelection(readFixture(name))).toBe(expected);
});

describe("text without records is read whole", () => {
  test.each([
    ["Kangxi radicals", "\u2F4A\u2F00", "木一"],
    ["a compatibility ideograph", "\uF9F4", "林"],
    ["a variation selector", "休\u{E0100}", "休"],
    ["a character outside the BMP", "𠮟る", "𠮟"],
    ["the common form of an official character", "叱る", "𠮟"],
    ["an old form that is also a component", "龍", "竜"],
    ["only a component", "亻 and kana だけ", ""],
    ["one line of words", "学校, りんご, 先生", "学校先生"],
    ["one line of tabbed kanji", "日\t月\t火", "日月火"],
    ["rows of words", "学校, 先生, 山\n電車, テレビ, 川", "学校先生山電車川"],
    ["spaced rows of words", "学校 先生 山\n電車 テレビ 川", "学校先生山電車川"],
    ["numbered rows of words", "1. 学校 電車\n2. 病院 銀行", "学校電車病院銀行"],
    ["two entries in each row", "山 mountain 川 river\n木 tree 人 person", "山川木人"],
    ["spaced words that share a kanji", "学校 学生\n電車 電話", "学校生電車話"],
    ["spaced sentences", "私は がくせい です。\nこれは 本 です。", "私本"],
    ["a word on each line", "学校\n単語\n先生", "学校単語先生"],
    ["a grid with row labels", "Week 1,日,月,火\nWeek 2,水,木,金", "日月火水木金"],
    ["a column for each lesson", "Lesson 1,Lesson 2\n日,会\n月,同", "日会月同"],
    ["a grid with column labels", "N5,N4,N3\n日,会,政\n月,同,議", "日会政月同議"],
    [
      "prose with ASCII commas",
      "昨日, 友達と映画を見た。\n今日は, 家で本を読む。",
      "昨日友達映画見今家本読",
    ],
  ])("%s", (_description, text, expected) => {
    expect(getSelection(text)).toBe(expected);
  });
});

describe("the key column is found", () => {
  test.each([
    ["after an example column", "富士山,山,mountain\n小川,川,river", "山川"],
    [
      "after a column of repeated radicals",
      "木,林,grove\n木,森,forest\n木,村,village\n口,味,taste",
      "林森村味",
    ],
    ["after a sentence column", "毎朝学校へ行く。\t学校\n駅で電車を待つ。\t電車", "学校電車"],
    [
      "beside parts of speech",
      "名,学校,school\n名,電車,train\n動,走る,run\n名,先生,teacher",
      "学校電車走先生",
    ],
    ["in a single note", "山\tサン\tmountain\t富士山", "山"],
    ["by an English title", "Radical,Kanji,Meaning\n人,休,rest\n日,明,bright", "休明"],
    ["by a title in both languages", "単語 (word),例文\n学校,毎朝学校へ行く", "学校"],
    ["by Anki's column names", "#separator:Semicolon\n#columns:Part;Kanji\n人;休\n日;明", "休明"],
    ["twice in a side-by-side sheet", "Kanji,Example,Kanji,Example\n山,火山,川,小川", "山川"],
    ["in lines typed with dashes", "山 - mountain - 火山\n川 - river - 小川", "山川"],
    ["in lines typed with spaces", "山 やま 富士山\n川 かわ 小川", "山川"],
    [
      "in lines typed with full-width spaces",
      "山\u3000やま\u3000富士山\n川\u3000かわ\u3000小川",
      "山川",
    ],
    ["in a Markdown table", "| 漢字 | 例 |\n|---|---|\n| 山 | 火山 |", "山"],
    [
      "when cells hold more commas than delimiters",
      "山;a, b, c;火山\n川;d, e;小川\n雨;f;大雨",
      "山川雨",
    ],
    ["below a header in one column", "漢字\n山\n川", "山川"],
    ["below a title without a header", "宿題の漢字\n山,mountain\n川,river", "山川"],
    ["below a title of two cells", "宿題,名前,\n漢字,意味,例\n山,mountain,火山", "山"],
    [
      "below an unfamiliar header",
      "親字,英訳,用例\n山,mountain,火山\n川,river,小川\n雨,rain,大雨",
      "山川雨",
    ],
    [
      "around repeated headers and titles",
      "漢字,意味\n山,mountain\n第四課,\n漢字,意味\n川,river",
      "山川",
    ],
    ["when the first meaning is also a title", "前,front\n語,word", "前語"],
    [
      "when the first word is also a title",
      "日本語,にほんご,Japanese\n学生,がくせい,student",
      "日本語学生",
    ],
    ["when the first example is also a title", "字,letter,漢字\n山,mountain,火山", "字山"],
    [
      "in an Anki export that a spreadsheet saved",
      "#separator:tab\n#deck column:1\n日本語,山,火山",
      "山",
    ],
    ["before old forms and radicals", "国,國,囗,country\n学,學,子,study", "国学"],
    ["before many empty columns", `山,mountain,火山${",".repeat(1000)}\n川,river,小川`, "山川"],
    ["despite a stray NUL", "山,moun\0tain\n川,river", "山川"],
    ["despite an unescaped quote", '山\t"big" hill\n川\triver\n雨\train', "山川雨"],
    ["with classic Mac line ends", "山,mountain,火山\r川,river,小川", "山川"],
  ])("%s", (_description, text, expected) => {
    expect(getSelection(text)).toBe(expected);
  });

  test("for each of Anki's note types", () => {
    const rows = ["Kanji\tmountain\t山\t火山", "Word\t学校\t毎朝学校へ行く。\tschool"];
    expect(getSelection(`#separator:tab\n#notetype column:1\n${rows.join("\n")}`)).toBe("山学校");
  });

  test("wherever it is, with any delimiter, line end and quoting", () => {
    const kanji = catalogue.items.filter(({ words }) => words.length > 1);
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.nat(kanji.length - 1), { minLength: 3, maxLength: 30 }),
        fc.nat(3),
        fc.record({
          delimiter: fc.constantFrom(",", ";", "\t"),
          newline: fc.constantFrom("\n", "\r\n"),
          quotes: fc.boolean(),
        }),
        (indexes, keyIndex, config) => {
          const items = indexes.map((index) => kanji[index]);
          const rows = items.map(({ id, meanings, words, strokeCount }) =>
            [meanings.join(", "), words.map(({ text }) => text).join("、"), strokeCount].toSpliced(
              keyIndex,
              0,
              id,
            ),
          );
          expect(getSelection(Papa.unparse(rows, config))).toBe(items.map(({ id }) => id).join(""));
        },
      ),
      { seed: 1 },
    );
  });
});

test.each([
  ["an attribute", '<span style="font-family: 明朝">山</span>'],
  ["a style sheet", "<style>.card { font-family: 明朝 }</style>山"],
  ["a sound file", "山[sound:富士.mp3]"],
])("kanji in %s are ignored", (_description, cell) => {
  expect(getSelection(`${cell}\tmountain`)).toBe("山");
});

describe("columns", () => {
  test("those with kanji are listed, without Anki's metadata", () => {
    expect(parseFixture("anki-vocabulary.txt").columns).toMatchObject([
      { index: 2, isSelected: true, examples: ["学校", "食べる", "電車"] },
      { index: 5, isSelected: false },
    ]);
  });

  test("the caller's choice overrides the detected one", () => {
    expect(parseFixture("class-sheet.csv", [2]).selectedIds.join("")).toBe("百円玉時計千葉");
  });

  test("one of sentences is flagged", () => {
    const { columns } = parseFixture("anki-vocabulary.txt");
    expect(columns.map(({ hasSentences }) => hasSentences)).toEqual([false, true]);
  });

  test("prose has none", () => {
    expect(parseFixture("prose.txt").columns).toEqual([]);
  });
});

describe("weak cards", () => {
  test("are listed", () => {
    expect(parseFixture("koohii-flashcards.csv").kanjiIds.join("")).toBe("一二三四");
  });

  test.each([
    ["a stage's name", "kanji,stage\n山,Apprentice II\n川,Guru I\n雨,new", "川"],
    ["a strong stage's name with a number", "kanji,srs\n山,Apprentice 4\n川,Guru 1", "川"],
    ["an SRS stage's number", "characters,srs_stage\n山,4\n川,5", "川"],
    ["the strongest card of a kanji", "word,box\n火山,1\n山道,3", "山道"],
  ])("are told by %s", (_description, text, expected) => {
    expect(getSelection(text)).toBe(expected);
  });
});

describe("stories", () => {
  test("lose Koohii's marks", () => {
    expect(parseFixture("koohii-stories.csv").stories).toMatchObject([
      {
        kanjiId: "明",
        text: "The sun borrows the moon as a lamp, and the night is bright. Compare 朝.",
      },
      { kanjiId: "名", text: 'In the evening a mouth calls,\n"Who goes there?"' },
    ]);
  });

  test("an overlong one is flagged and cut to a valid length", () => {
    const [story] = parseKanjiList(`kanji,story\n山,${"a😀".repeat(300)}`, catalogue).stories;
    expect(story).toMatchObject({ isTruncated: true, text: ownStoryTextSchema.parse(story.text) });
  });

  test("an empty one is left out", () => {
    expect(parseKanjiList("kanji,story\n山, ", catalogue).stories).toEqual([]);
  });
});

test.each([
  ["UTF-16", readFixture("class-sheet-utf16.txt"), "not_text"],
  ["Shift JIS", Buffer.from("8abf8e9a2c88d396a10a", "hex").toString(), "not_text"],
  ["a zip archive", "PK\x03\x04\x14\0\0\0collection.anki2", "not_text"],
  ["more than 20 MB", "a".repeat(20 * 1024 * 1024 + 1), "too_large"],
])("%s is rejected", (_description, text, code) => {
  expect(() => parseKanjiList(text, catalogue)).toThrow(expect.objectContaining({ code }));
});
