import { getItems } from "./lookup.ts";
import type { Catalogue, Kanji } from "./types.ts";

const MAX_EXAMPLE_COUNT = 3;

/** The kanji to which one part gives one on reading. */
export interface SoundFamily {
  part: Kanji;
  reading: string;
  /** In path order. */
  members: Kanji[];
}

/** The items that are built from one part, grouped by whether it gives them their sound. */
export interface SoundGroups {
  /** Largest first. Empty if the part gives no sound. */
  families: SoundFamily[];
  /** Kanji whose main on readings none of the families would predict. */
  exceptions: Kanji[];
  others: Kanji[];
}

function getSoundFamily(part: Kanji, reading: string, catalogue: Catalogue): SoundFamily {
  const members = getItems(catalogue, part.usedInIds).filter(
    (kanji) => kanji.soundPartId === part.id && kanji.soundPartReading === reading,
  );
  return { part, reading, members };
}

/** Returns the family that `kanji` is a member of, if it has a sound part. */
export function findSoundFamily(kanji: Kanji, catalogue: Catalogue): SoundFamily | undefined {
  const part = catalogue.itemsById.get(kanji.soundPartId ?? "");
  return part && kanji.soundPartReading
    ? getSoundFamily(part, kanji.soundPartReading, catalogue)
    : undefined;
}

/** Returns the ids of a few members of `family` other than `kanjiId`, learned ones first. */
export function selectSoundExamples(
  family: SoundFamily,
  kanjiId: string,
  isLearned: (id: string) => boolean,
): string[] {
  const ids = family.members.map((member) => member.id).filter((id) => id !== kanjiId);
  return [...ids.filter(isLearned), ...ids.filter((id) => !isLearned(id))].slice(
    0,
    MAX_EXAMPLE_COUNT,
  );
}

/** Puts each item of `part.usedInIds` in exactly one group. */
export function groupUsersBySound(part: Kanji, catalogue: Catalogue): SoundGroups {
  const users = getItems(catalogue, part.usedInIds);
  const members = users.filter((kanji) => kanji.soundPartId === part.id);
  const nonMembers = users.filter((kanji) => kanji.soundPartId !== part.id);
  const readings = [...new Set(members.flatMap((kanji) => kanji.soundPartReading ?? []))];

  const isException = (kanji: Kanji) =>
    readings.length > 0 &&
    kanji.mainOnReadingCount > 0 &&
    !kanji.mainReadings.some(({ text }) => readings.includes(text));

  return {
    families: readings
      .map((reading) => getSoundFamily(part, reading, catalogue))
      .sort((a, b) => b.members.length - a.members.length),
    exceptions: nonMembers.filter(isException),
    others: nonMembers.filter((kanji) => !isException(kanji)),
  };
}
