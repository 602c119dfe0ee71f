import { screen } from "expo-router/testing-library";
import * as Speech from "expo-speech";

import { createHistory } from "../services/support/reviews";
import { expectText, launchApp, pressButtons } from "./support/app";

jest.mock("expo-speech", () => ({
  getAvailableVoicesAsync: async () => [{ language: "ja-JP" }],
  speak: jest.fn(),
  stop: jest.fn(),
}));

test("the voice gets a word's written form", async () => {
  await launchApp("/kanji/休");
  await pressButtons("Listen to 休み");
  expect(Speech.speak).toHaveBeenCalledWith("休み", expect.objectContaining({ language: "ja-JP" }));
});

test("the sound part's examples start with a learned kanji", async () => {
  const reviews = createHistory(1).map((lesson) => ({ ...lesson, kanjiId: "侍" }));
  await launchApp("/kanji/時", { reviews });
  expectText("寺 gives the sound ジ, as in 侍 持");
});

test("a sound that the part lacks on its own is introduced as the part's", async () => {
  await launchApp("/kanji/店");
  expectText("As a part, 占 gives the sound テン, as in 点");
});

test("a chip has both names of a part whose name is not its keyword", async () => {
  await launchApp("/kanji/古");
  expect(screen.getByRole("button", { name: "Part: crossroads, meaning ten" })).toHaveTextContent(
    /crossroads.*ten/,
  );
});

test("the page of 月 says that it can stand for flesh", async () => {
  await launchApp("/kanji/月");
  expectText(/this shape is really flesh/);
});
