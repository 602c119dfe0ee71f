import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { toKatakana, toRomaji } from "wanakana";

import { DEGREE_SUFFIX, getBaseForms, INFLECTION_SUFFIX } from "../../src/search/english.ts";
import { normalizeText } from "../../src/search/normalize.ts";
import {
  packIntegers,
  packWideIntegers,
  readWideInteger,
} from "../../src/search/packed-integers.ts";
import { spellInKana, toReadingKey } from "../../src/search/reading-key.ts";
import { createVocabulary, findCorrections } from "../../src/search/typos.ts";

fc.configureGlobal({ seed: 5, numRuns: 300 });

/** The index has a final ん both with and without its apostrophe. */
const getKey = (text: string) => toReadingKey(normalizeText(text)).replace(/'$/, "");

describe("normalizeText", () => {
  test.each([
    ["ＭＩＺＵ", "mizu"],
    ["ﾃﾞﾝ", "デン"],
    ["\u2f54", "水"],
    ["\uf90a", "金"],
    ["葛\u{e0100}", "葛"],
    ["「空」。", "空"],
    ["kin’en", "kin'en"],
    ["'water'", "water"],
    ["ten-thousand", "ten thousand"],
    ["wa\u200bter 💧", "water"],
  ])("maps %j to %j", (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  test("is idempotent", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme" }), (text) => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
      }),
    );
  });
});

describe("toReadingKey", () => {
  const syllables =
    "あ い う お か こ し しゃ じ じゅ ち ちょ つ づ な にゃ は ふ ま や ば きん っか っち っしょ".split(
      " ",
    );
  const kanaWord = fc
    .array(fc.constantFrom(...syllables), { minLength: 1, maxLength: 5 })
    .map((parts) => parts.join(""));

  test.each([
    ["ちょう", ["chou", "tyou", "chō", "tyô", "choo", "choh", "cyou", "チョー"]],
    ["つづく", ["tsuzuku", "tuduku", "tsudzuku", "つduku"]],
    ["しんぶん", ["shinbun", "shimbun", "sinnbunn", "shin bun'"]],
    ["まっちゃ", ["matcha", "maccha", "mattya", "maxtucha"]],
    ["おんな", ["onna", "onnna", "on'na"]],
  ])("gives every spelling of %s the same key", (kana, spellings) => {
    expect(spellings.map(getKey)).toEqual(spellings.map(() => getKey(kana)));
  });

  test("distinguishes きんえん from きねん", () => {
    expect(getKey("きんえん")).not.toBe(getKey("きねん"));
  });

  test("agrees with wanakana's romaji and katakana", () => {
    fc.assert(
      fc.property(kanaWord, (kana) => {
        expect([toRomaji(kana), toKatakana(kana)].map(getKey)).toEqual([
          getKey(kana),
          getKey(kana),
        ]);
      }),
    );
  });

  test("is undone by spellInKana, up to kana that sound the same", () => {
    fc.assert(
      fc.property(kanaWord, (kana) => {
        expect(toReadingKey(spellInKana(toReadingKey(kana)))).toBe(toReadingKey(kana));
      }),
    );
  });

  test.each(["atarashii", "chikara", "tsuchi", "fuji", "gakkou", "matcha", "onna", "sakana"])(
    "maps each prefix of %s to a prefix of its key",
    (romaji) => {
      const keys = [...romaji].map((_, index) => toReadingKey(romaji.slice(0, index + 1)));
      // The first letter of a doubled consonant cannot be recognised yet.
      const fullKeys = [toReadingKey(romaji), toReadingKey(romaji).replace("_", "")];
      expect(keys.filter((key) => !fullKeys.some((fullKey) => fullKey.startsWith(key)))).toEqual(
        [],
      );
    },
  );
});

describe("getBaseForms", () => {
  test.each([
    ["boxes", "box"],
    ["flies", "fly"],
    ["running", "run"],
    ["dying", "die"],
    ["studied", "study"],
    ["waking up", "wake up"],
    ["rice fields", "rice field"],
  ])("reduces %s to %s", (form, expected) => {
    expect(getBaseForms(form, INFLECTION_SUFFIX)).toContain(expected);
  });

  test("reduces a superlative", () => {
    expect(getBaseForms("happiest", DEGREE_SUFFIX)).toContain("happy");
  });

  test("does not reduce caring to car", () => {
    expect(getBaseForms("caring", INFLECTION_SUFFIX)).toEqual(["care"]);
  });
});

test("findCorrections returns exactly the terms that are one edit away", () => {
  const letters = ["a", "b", "c"];
  const createWord = (minLength: number) =>
    fc.string({ unit: fc.constantFrom(...letters), minLength, maxLength: 6 });

  function listEdits(word: string): string[] {
    return Array.from({ length: word.length + 1 }, (_, index) => {
      const [head, tail] = [word.slice(0, index), word.slice(index)];
      return [
        head + tail.slice(1),
        head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
        ...letters.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
      ];
    }).flat();
  }

  fc.assert(
    fc.property(createWord(4), fc.array(createWord(3), { minLength: 40 }), (typed, otherTerms) => {
      const edits = listEdits(typed).filter((edit) => edit !== typed);
      const vocabulary = createVocabulary([...otherTerms, typed, ...edits]);
      expect(new Set(findCorrections(vocabulary, typed))).toEqual(new Set(edits));
    }),
  );
});

describe("packed integers", () => {
  test("round-trip", () => {
    fc.assert(
      fc.property(fc.array(fc.nat(2 ** 30 - 1)), (values) => {
        const packed = packWideIntegers(values);
        expect(values.map((_, index) => readWideInteger(packed, 2 * index))).toEqual(values);
      }),
    );
  });

  test.each([-1, 0.5, 2 ** 15])("reject %d", (value) => {
    expect(() => packIntegers([value])).toThrow(RangeError);
  });
});
