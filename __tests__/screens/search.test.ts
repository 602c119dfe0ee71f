import { fireEvent, screen } from "expo-router/testing-library";

import {
  advanceTime,
  expectText,
  launchApp,
  pressButtons,
  pressControl,
  typeText,
} from "./support/app";
import { writeKanji } from "./support/gestures";
import { dismissScreen } from "./support/navigation";

test("a result opens its page in the Search tab", async () => {
  const { getPathname } = await launchApp("/search");
  await typeText("Search kanji", "yasumu");
  await pressButtons(/^休/);
  expect(getPathname()).toBe("/kanji/休");
  await dismissScreen();
  expect(getPathname()).toBe("/search");
});

test("an opened result is listed as recent", async () => {
  await launchApp("/search");
  await typeText("Search kanji", "yasumu");
  await pressButtons(/^休/);
  await dismissScreen();
  await pressButtons("Clear search");
  expectText("Recent");
  expect(screen.getByRole("button", { name: /^休, rest/ })).toBeOnTheScreen();
});

test("search results beyond the first page follow a scroll", async () => {
  await launchApp("/search");
  const list = screen.getByLabelText("Results");
  fireEvent(list, "layout", { nativeEvent: { layout: { width: 358, height: 180 } } });
  fireEvent.changeText(screen.getByLabelText("Search kanji"), "一二三四五六");
  await advanceTime();
  expectText("five");
  expect(screen.queryByText("six")).toBeNull();

  fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y: 10 } } });
  await advanceTime();
  expectText("six");
});

test("a drawn kanji is found", async () => {
  await launchApp("/search");
  await pressControl("tab", "Draw");
  await writeKanji("休");
  expectText("rest");
});
