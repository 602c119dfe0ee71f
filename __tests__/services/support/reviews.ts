import { createSeededRandom, type Review, type ReviewInput } from "@sumizora/core";

import { START_TIME } from "./fake-clock";

const SESSION_SIZE = 15;
const KANJI_IDS = [..."一二人日月木休明"];

export function createIdSource(seed: number) {
  const random = createSeededRandom(seed);
  const createDigit = () => Math.floor(random() * 16).toString(16);
  return () => "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, createDigit);
}

export function createAnswer(kanjiId = "木", overrides: Partial<ReviewInput> = {}): ReviewInput {
  return {
    kanjiId,
    kind: "lesson",
    result: "pass",
    durationMs: 4_000,
    sessionId: null,
    ...overrides,
  };
}

export function createAnswers(count: number): ReviewInput[] {
  return Array.from({ length: count }, (_, index) =>
    createAnswer(KANJI_IDS[index % KANJI_IDS.length]),
  );
}

/** Creates `count` reviews, ten seconds apart, that end before START_TIME. */
export function createHistory(count: number): Review[] {
  const createId = createIdSource(count + 1_000);
  let sessionId: string;
  return createAnswers(count).map((answer, index) => {
    if (index % SESSION_SIZE === 0) sessionId = createId();
    const order = START_TIME - (count - index) * 10_000;
    const at = new Date(order).toISOString();
    const kind = index < KANJI_IDS.length ? "lesson" : "recall";
    return { ...answer, id: createId(), kind, xp: 5, at, day: at.slice(0, 10), order, sessionId };
  });
}
