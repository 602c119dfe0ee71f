import { toHiragana } from "wanakana";

import type { Readings } from "../sources/kanjidic.ts";

/** Maps each kanji of a word to the dictionary reading that it has there. */
export type Alignment = ReadonlyMap<string, string>;

interface Pronunciation {
  /** In KANJIDIC's notation. */
  reading: string;
  /** The hiragana that the kanji itself stands for. */
  sound: string;
  /** The kana that must follow the kanji. */
  okurigana: string;
}

const REPETITION_MARK = "々";
const COMBINING_VOICING_MARKS = ["\u3099", "\u309a"];
const VERB_ENDINGS = "うくぐすつぬぶむる";
const CONTINUATIVE_ENDINGS = "いきぎしちにびみり";

/** Returns the possible noun forms of a verb: やす.む → やす.み, う.まれる → う.まれ. */
export function listContinuativeForms(reading: string): string[] {
  const endingIndex = VERB_ENDINGS.indexOf(reading.slice(-1));
  if (!reading.includes(".") || endingIndex === -1) return [];
  const stem = reading.slice(0, -1);
  const godanForm = stem + CONTINUATIVE_ENDINGS.charAt(endingIndex);
  return reading.endsWith("る") ? [godanForm, stem.replace(/\.$/, "")] : [godanForm];
}

/** Returns `sound` with its first kana voiced, as inside a compound: ひ → び, ぴ. */
export function listVoicedForms(sound: string): string[] {
  return COMBINING_VOICING_MARKS.map((mark) => (sound.charAt(0) + mark).normalize("NFC"))
    .filter((kana) => kana.length === 1)
    .map((kana) => kana + sound.slice(1));
}

function listSoundChanges(sound: string): string[] {
  const sounds = [sound, ...listVoicedForms(sound)];
  const geminated = sounds.map((variant) => variant.replace(/(?<=.)[つちくき]$/, "っ"));
  return [...new Set([...sounds, ...geminated])];
}

/** Returns every way that a kanji can sound in a word, longest okurigana first. */
function listPronunciations({ on, kun }: Readings): Pronunciation[] {
  return [...on, ...kun]
    .flatMap((reading) => {
      const form = reading.replaceAll("-", "");
      const continuativeForms = listContinuativeForms(form);
      // Compounds may omit a noun form's okurigana: 受付 for 受け付け.
      const contractedForms = continuativeForms.map((variant) => variant.replace(".", ""));
      return [form, ...continuativeForms, ...contractedForms].flatMap((variant, variantIndex) => {
        const [stem = "", okurigana = ""] = variant.split(".");
        return listSoundChanges(toHiragana(stem)).map((sound) => ({
          reading,
          sound,
          okurigana,
          variantIndex,
        }));
      });
    })
    .sort((a, b) => b.okurigana.length - a.okurigana.length || a.variantIndex - b.variantIndex);
}

/** Returns a function that aligns a word with its reading, or gives null when it is irregular. */
export function createReadingAligner(readingsById: ReadonlyMap<string, Readings>) {
  const pronunciationsById = new Map(
    Array.from(readingsById, ([id, readings]) => [id, listPronunciations(readings)]),
  );

  function alignCharacters(characters: readonly string[], kana: string): Alignment | null {
    const [character, ...rest] = characters;
    if (character === undefined) return kana === "" ? new Map() : null;
    if (kana.startsWith(character)) return alignCharacters(rest, kana.slice(character.length));
    const followingText = rest.join("");
    for (const { reading, sound, okurigana } of pronunciationsById.get(character) ?? []) {
      if (!kana.startsWith(sound) || !followingText.startsWith(okurigana)) continue;
      const alignment = alignCharacters(rest, kana.slice(sound.length));
      if (alignment) return new Map([...alignment, [character, reading]]);
    }
    return null;
  }

  return function alignReading(text: string, reading: string): Alignment | null {
    const characters = [...text].map((character, index, all) =>
      character === REPETITION_MARK ? (all[index - 1] ?? character) : character,
    );
    return alignCharacters(characters, reading);
  };
}
