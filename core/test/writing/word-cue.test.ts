import { describe, expect, it } from "vitest";

import { getWordCue } from "../../src/writing/index.ts";
import { catalogue } from "./fixtures.ts";

function getCharacters(kanjiId: string, ...texts: string[]) {
  const mainReadings = texts.map((text) => ({ word: { text, kanjiIds: [...text] } }));
  return getWordCue({ ...catalogue.itemsById.get(kanjiId), mainReadings })?.characters;
}

describe("getWordCue", () => {
  it("blanks every occurrence of the kanji", () => {
    expect(getCharacters("一", "一対一")).toEqual([null, "対", null]);
  });

  it("blanks another spelling of the kanji", () => {
    expect(getCharacters("𠮟", "叱る")).toEqual([null, "る"]);
  });

  it("prefers a word that is more than the kanji", () => {
    expect(getCharacters("土", "土", "土曜")).toEqual([null, "曜"]);
  });

  it("skips a word in which another kanji contains this one", () => {
    expect(getCharacters("林", "森林", "林")).toEqual([null]);
  });

  it("shows no item of the dataset in its own cue", () => {
    const revealed = catalogue.items.filter((kanji) => {
      const cue = getWordCue(kanji);
      return cue && [cue.characters, cue.word.reading, cue.word.gloss].join().includes(kanji.id);
    });
    expect(revealed.map(({ id }) => id)).toEqual([]);
  });
});
