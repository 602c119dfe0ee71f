import { screen } from "expo-router/testing-library";

import { pressButtons } from "./app";
import { writeKanji } from "./gestures";

const CARD_TEST_ID = /^card:/;
const BUTTON_NAMES = {
  lesson: ["Got it"],
  recall: ["Show answer", "Knew it"],
  writing: ["Continue"],
  "word-lesson": ["Got it"],
  "word-recall": ["Show answer", "Knew it"],
};

export function getCurrentCard() {
  const [, kind, kanjiId] = screen.getByTestId(CARD_TEST_ID).props.testID.split(":");
  return { kind, kanjiId };
}

/** Passes the current card, and returns it. */
export async function passCard() {
  const { kind, kanjiId } = getCurrentCard();
  if (kind === "writing") await writeKanji(kanjiId);
  await pressButtons(...BUTTON_NAMES[kind]);
  expect(screen.queryByTestId(`card:${kind}:${kanjiId}`)).toBeNull();
  return { kind, kanjiId };
}

/** Passes every remaining card, and returns those cards. */
export async function finishSession() {
  const cards = [];
  while (screen.queryByTestId(CARD_TEST_ID)) cards.push(await passCard());
  return cards;
}
