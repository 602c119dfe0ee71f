import { describe, expect, test } from "vitest";

import {
  findSoundFamily,
  formatRomaji,
  groupUsersBySound,
  loadCatalogue,
  selectSoundExamples,
} from "../../src/catalogue/index.ts";

const catalogue = await loadCatalogue();
const getItem = (id) => catalogue.itemsById.get(id);
const listIds = (items) => items.map((item) => item.id);
const listMainReadings = (id) => getItem(id).mainReadings.map((reading) => reading.text);

describe("main readings", () => {
  test.each([
    ["誰", "だれ"],
    ["箱", "はこ"],
    ["梨", "なし"],
    ["又", "また"],
    ["午", "ゴ"],
    ["未", "ミ"],
    ["肉", "ニク"],
    ["曽", "ソウ"],
  ])("of %s are only %s", (id, reading) => {
    expect(listMainReadings(id)).toEqual([reading]);
  });

  test.each([
    ["要", "い.る", "要る"],
    ["猿", "さる", "猿"],
    ["神", "ジン", "神社"],
    ["中", "ジュウ", "一日中"],
    ["丼", "-どん", "牛丼"],
    ["本", "もと", "山本"],
    ["図", "はか.る", "図る"],
    ["掛", "か.かる", "掛かる"],
  ])("of %s include %s, as in %s", (id, text, wordText) => {
    expect(getItem(id).mainReadings.find((reading) => reading.text === text).word.text).toBe(
      wordText,
    );
  });

  test("lead every kanji's on and kun readings", () => {
    const listLeadingReadings = (item) => [
      ...item.onReadings.slice(0, item.mainOnReadingCount),
      ...item.kunReadings.slice(0, item.mainKunReadingCount),
    ];
    expect(catalogue.items.map((item) => listLeadingReadings(item).sort())).toEqual(
      catalogue.items.map((item) => listMainReadings(item.id).sort()),
    );
  });
});

test.each([
  ["やす.む", "yasumu"],
  ["みっ.つ", "mittsu"],
  ["あま-", "ama-"],
  ["-か", "-ka"],
  ["ジッ-", "jit-"],
])("formatRomaji turns %s into %s", (reading, expected) => {
  expect(formatRomaji(reading)).toBe(expected);
});

describe("findSoundFamily", () => {
  test("returns the kanji to which the same part gives the same reading", () => {
    const { part, reading, members } = findSoundFamily(getItem("政"), catalogue);
    expect([part.id, reading, new Set(listIds(members))]).toEqual([
      "正",
      "セイ",
      new Set("政整征"),
    ]);
  });

  test("returns undefined for a kanji without a sound part", () => {
    expect(findSoundFamily(getItem("休"), catalogue)).toBeUndefined();
  });
});

test("selectSoundExamples names three other members, learned ones first", () => {
  const family = { members: [..."晴清精請静"].map(getItem) };
  expect(selectSoundExamples(family, "晴", (id) => "晴静".includes(id))).toEqual([
    "静",
    "清",
    "精",
  ]);
});

describe("groupUsersBySound", () => {
  test("lists a kanji that is read differently as an exception", () => {
    expect(listIds(groupUsersBySound(getItem("青"), catalogue).exceptions)).toEqual(["情"]);
  });

  test("puts a part's largest family first", () => {
    const { families } = groupUsersBySound(getItem("方"), catalogue);
    expect(families.map((family) => family.reading)).toEqual(["ボウ", "ホウ"]);
  });

  test("finds no exceptions for a part that gives no sound", () => {
    expect(groupUsersBySound(getItem("木"), catalogue)).toMatchObject({
      families: [],
      exceptions: [],
    });
  });

  test("puts each user of every part in exactly one group", () => {
    const listGroupedIds = (part) => {
      const { families, exceptions, others } = groupUsersBySound(part, catalogue);
      return listIds([...families.flatMap((family) => family.members), ...exceptions, ...others]);
    };
    expect(catalogue.items.map((part) => listGroupedIds(part).sort())).toEqual(
      catalogue.items.map((part) => part.usedInIds.toSorted()),
    );
  });
});
