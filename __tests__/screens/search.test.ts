import { screen } from "expo-router/testing-library";

import { textReaderResource } from "@/services/finder";

import { expectText, launchApp, pressButtons, pressControl, typeText } from "./support/app";
import { writeKanji } from "./support/gestures";
import { dismissScreen } from "./support/navigation";

test("a result opens its page in the Search tab", async () => {
  const { getPathname } = await launchApp("/search");
  await typeText("Search kanji", "yasumu");
  await pressButtons(/^休,/);
  expect(getPathname()).toBe("/kanji/休");
  await dismissScreen();
  expect(getPathname()).toBe("/search");
});

test("an opened result is listed as recent", async () => {
  await launchApp("/search");
  await typeText("Search kanji", "yasumu");
  await pressButtons(/^休,/);
  await dismissScreen();
  await pressButtons("Clear search");
  expectText("Recent");
  expect(screen.getByRole("button", { name: /^休, rest/ })).toBeOnTheScreen();
});

test("a conjugated word says which forms were undone", async () => {
  await launchApp("/search");
  await typeText("Search kanji", "tabeteimasu");
  expectText(/to eat · ongoing, polite/);
});

test("only text with words in kanji loads the dictionary", async () => {
  const requestDictionary = jest.spyOn(textReaderResource, "requestValue");
  await launchApp("/search");
  await typeText("Search kanji", "benkyou shimasu");
  expect(requestDictionary).not.toHaveBeenCalled();
  await pressButtons("Clear search");
  await typeText("Search kanji", "勉強します");
  expect(requestDictionary).toHaveBeenCalled();
});

test("a word's sheet leads to its kanji's page in the Search tab", async () => {
  const { getPathname } = await launchApp("/search");
  await typeText("Search kanji", "大丈夫");
  await pressButtons(/^Word 大丈夫, だいじょうぶ/);
  expect(getPathname()).toBe("/word");
  await pressButtons(/^大, big/);
  expect(getPathname()).toBe("/kanji/大");
  await dismissScreen();
  expect(getPathname()).toBe("/search");
});

test("a pasted sentence has furigana, and offers to study its new kanji", async () => {
  const { getPathname } = await launchApp("/search");
  await typeText("Search kanji", "今日は雨");
  expect(screen.getByLabelText("今日は雨, きょうはあめ")).toBeOnTheScreen();
  expectText("You have learned 0 of 3 kanji");
  await pressButtons("Study the rest");
  expect(getPathname()).toBe("/lists/new");
});

test("a pasted kanji shows its readings and state only when it is unlocked", async () => {
  await launchApp("/search");
  await typeText("Search kanji", "雨・鬱");
  expect(screen.getByRole("button", { name: /^雨, .*あめ.* · New$/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^鬱, .*, locked$/ })).toBeOnTheScreen();
});

test("removing a filter's chip keeps the rest of the query", async () => {
  await launchApp("/search");
  await typeText("Search kanji", "water 29 strokes");
  expectText("Remove a filter to see more.");
  await pressButtons("Remove 29 strokes");
  expect(screen.getByRole("button", { name: /^水, water/ })).toBeOnTheScreen();
});

test("a kanji outside the course is named beneath the empty state", async () => {
  await launchApp("/search");
  await typeText("Search kanji", "嘘");
  expectText("No kanji match");
  expectText(/^嘘 isn’t among the 2,136/);
  expectText("lie, falsehood");
});

test("a drawn kanji is found", async () => {
  await launchApp("/search");
  await pressControl("tab", "Draw");
  await writeKanji("休");
  expectText("rest");
});
