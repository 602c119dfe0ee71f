import { isKatakana, toHiragana, toKatakana } from "wanakana";

import type { WordSegment } from "../../../core/src/catalogue/types.ts";

/** A kanji's readings, in KANJIDIC's notation. */
export interface Readings {
  main: readonly string[];
  others: readonly string[];
}

interface Pronunciation {
  reading: string;
  /** The hiragana that the kanji itself stands for. */
  sound: string;
  /** The kana that must follow the kanji. */
  okurigana: string;
}

const REPETITION_MARK = "々";
const LEADING_KANA_PATTERN = /^[ぁ-ゖァ-ヴー]+/;
const COMBINING_VOICING_MARKS = ["\u3099", "\u309a"];
const VERB_ENDINGS = "うくぐすつぬぶむる";
const CONTINUATIVE_ENDINGS = "いきぎしちにびみり";

/** Returns the possible noun forms of a verb: やす.む → やす.み, う.まれる → う.まれ. */
function listContinuativeForms(reading: string): string[] {
  const endingIndex = VERB_ENDINGS.indexOf(reading.slice(-1));
  if (!reading.includes(".") || endingIndex === -1) return [];
  const stem = reading.slice(0, -1);
  const godanForm = stem + CONTINUATIVE_ENDINGS.charAt(endingIndex);
  return reading.endsWith("る") ? [godanForm, stem.replace(/\.$/, "")] : [godanForm];
}

/** Returns `sound` with its first kana voiced, as inside a compound: ひ → び, ぴ. */
function listVoicedForms(sound: string): string[] {
  return COMBINING_VOICING_MARKS.map((mark) => (sound.charAt(0) + mark).normalize("NFC"))
    .filter((kana) => kana.length === 1)
    .map((kana) => kana + sound.slice(1));
}

function listSoundChanges(sound: string): string[] {
  const sounds = [sound, ...listVoicedForms(sound)];
  const geminated = sounds.map((variant) => variant.replace(/(?<=.)[つちくきり]$/, "っ"));
  return [...new Set([...sounds, ...geminated])];
}

/** Returns the forms that a reading takes in words, the dictionary form first. */
function listInflectedForms(reading: string): string[] {
  const form = reading.replaceAll("-", "");
  const continuativeForms = listContinuativeForms(form);
  // Compounds may omit a noun form's okurigana: 受付 for 受け付け.
  const contractedForms = continuativeForms.map((variant) => variant.replace(".", ""));
  // The bare stem starts derived words and compounds: 厚さ, 広場.
  const bareStem = form.replace(/\..*/, "");
  return [...new Set([form, ...continuativeForms, ...contractedForms, bareStem])];
}

/** Returns every way that `readings` can sound in a word, the least changed first. */
function listPronunciations(readings: readonly string[]): Pronunciation[] {
  // On readings win ties: the ひっ of 匹敵 is ヒツ, not ひき.
  return readings
    .toSorted((a, b) => Number(isKatakana(b)) - Number(isKatakana(a)))
    .flatMap((reading) =>
      listInflectedForms(reading).flatMap((form, formIndex) => {
        const [stem = "", okurigana = ""] = form.split(".");
        return listSoundChanges(toHiragana(stem)).map((sound, soundIndex) => ({
          reading,
          sound,
          okurigana,
          changeCost: formIndex + soundIndex,
        }));
      }),
    )
    .sort((a, b) => a.changeCost - b.changeCost);
}

/** Prefers the longest okurigana, and then a main reading. */
function rankPronunciations({ main, others }: Readings): Pronunciation[] {
  return [main, others]
    .flatMap(listPronunciations)
    .sort((a, b) => b.okurigana.length - a.okurigana.length);
}

/** Ignores the script, because the reading of 消しゴム may be written けしごむ. */
function isSameKana(first: string, second: string): boolean {
  return toKatakana(first) === toKatakana(second);
}

/** Returns a function that splits a word into segments, or gives null if no readings fit it. */
export function createReadingAligner(
  readingsById: ReadonlyMap<string, Readings>,
  irregularReadings: readonly WordSegment[],
) {
  const pronunciationsById = new Map(
    Array.from(readingsById, ([id, readings]) => [id, rankPronunciations(readings)]),
  );

  /** Returns the segments that `text` can start with, in order of preference. */
  function listFirstSegments(text: string, previousText: string): WordSegment[] {
    const kanaRun = LEADING_KANA_PATTERN.exec(text)?.[0];
    if (kanaRun) return [{ text: kanaRun, reading: kanaRun }];

    const [character = ""] = text;
    const id = character === REPETITION_MARK ? previousText : character;
    const regularSegments = (pronunciationsById.get(id) ?? [])
      .filter(({ okurigana }) => text.startsWith(okurigana, character.length))
      .map(({ reading, sound }) => ({
        text: character,
        reading: sound,
        dictionaryReading: reading,
      }));
    const irregularSegments = irregularReadings.filter((segment) => text.startsWith(segment.text));
    // A listed compound stays whole even if its kanji happen to fit: 一人 is not ひと + り.
    return [...regularSegments, ...irregularSegments].sort((a, b) => b.text.length - a.text.length);
  }

  return function alignReading(
    text: string,
    reading: string,
    previousText = "",
  ): WordSegment[] | null {
    if (text === "") return reading === "" ? [] : null;
    for (const segment of listFirstSegments(text, previousText)) {
      if (!isSameKana(reading.slice(0, segment.reading.length), segment.reading)) continue;
      const laterSegments = alignReading(
        text.slice(segment.text.length),
        reading.slice(segment.reading.length),
        segment.text,
      );
      if (laterSegments) return [segment, ...laterSegments];
    }
    return null;
  };
}
