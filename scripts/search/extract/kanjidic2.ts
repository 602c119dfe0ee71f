import { JOYO_IDS, toOfficialForms } from "../../content/sources/kanjidic.ts";
import { filterSenses } from "../../content/sources/sense-filter.ts";
import { removeRemarks } from "../../content/words/remarks.ts";
import type { SearchRow } from "../files.ts";

/** A kanji outside the course is only named. */
const MAX_OTHER_MEANING_COUNT = 2;

/** Returns the text of each element of `xml` whose start tag matches `tagPattern`. */
function readElements(xml: string, tagPattern: string): string[] {
  return Array.from(xml.matchAll(new RegExp(`<${tagPattern}>([^<]*)`, "g")), (match) => match[1]!);
}

function splitCharacters(xml: string): { character: string; element: string }[] {
  return xml
    .split("<character>")
    .slice(1)
    .map((element) => ({ character: readElements(element, "literal")[0]!, element }));
}

/** Returns each kanji that has a meaning and a reading, with its first reading of each kind. */
export function extractKanji(xml: string): SearchRow<"kanji">[] {
  return splitCharacters(xml)
    .filter(({ character }) => character === character.normalize())
    .map(({ character, element }) => {
      const readFirst = (type: string) =>
        readElements(element, `reading r_type="${type}"[^>]*`).find((kana) => !kana.includes("-"));
      const meanings = readElements(element, "meaning")
        .map(removeRemarks)
        .filter((meaning) => meaning !== "" && !/radical|[;"]/.test(meaning))
        .filter((meaning) => filterSenses([{ tags: [], glosses: [meaning] }]).length > 0);
      const isJoyo = JOYO_IDS.has(toOfficialForms(character));
      return {
        kanji: character,
        grade: (isJoyo && readElements(element, "grade")[0]) || "",
        on: readFirst("ja_on") ?? "",
        kun: readFirst("ja_kun") ?? "",
        meanings: (isJoyo ? meanings : meanings.slice(0, MAX_OTHER_MEANING_COUNT)).join("; "),
      };
    })
    .filter(({ on, kun, meanings }) => meanings !== "" && on + kun !== "");
}

/** Returns the pairs of characters that KANJIDIC2 cross-references by a character code. */
export function listKanjidicVariantPairs(xml: string): string[][] {
  const characters = splitCharacters(xml);
  const listCodes = (element: string, attribute: string) =>
    ["ucs", "jis208", "jis212", "jis213"].flatMap((type) =>
      readElements(element, `\\w+ ${attribute}="${type}"`).map((code) =>
        `${type} ${code}`.toLowerCase(),
      ),
    );
  const charactersByCode = new Map(
    characters.flatMap(({ character, element }) =>
      listCodes(element, "cp_type").map((code) => [code, character] as const),
    ),
  );
  return characters.flatMap(({ character, element }) =>
    listCodes(element, "var_type")
      .flatMap((code) => charactersByCode.get(code) ?? [])
      .map((variant) => [character, variant]),
  );
}
