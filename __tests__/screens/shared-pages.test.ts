import { expectText, launchApp, pressButtons, pressControl, typeText } from "./support/app";
import { getTabStack, openTab } from "./support/navigation";

// First in the file, because the router remembers the previous test's tab.
test("a linked page opens in Study", async () => {
  await launchApp("/kanji/休");
  expect(getTabStack()).toEqual(["index", "kanji/[id]"]);
});

describe("a page that a modal or a sheet opens", () => {
  test("a new list opens in Study", async () => {
    await launchApp("/");
    await pressButtons("Make a list");
    await typeText("List name", "Chapter 7");
    await pressButtons("Save list");
    expect(getTabStack()).toEqual(["index", "lists/[id]"]);
  });

  test("the marked kanji open in Profile", async () => {
    await launchApp("/profile");
    await pressButtons("Kanji I already know");
    await pressControl("checkbox", /^N5/);
    await pressButtons(/^Mark \d+ as known/, "Kanji I already know", /^Marked as known/);
    expect(getTabStack()).toEqual(["profile", "marked"]);
  });

  test("a star of a linked sheet opens in Study", async () => {
    await launchApp("/stars");
    await pressButtons(/^木/);
    expect(getTabStack()).toEqual(["index", "kanji/[id]"]);
  });
});

test.each([
  ["/item/x", "Nothing in this part of the sky"],
  ["/item/鬱", "This kanji is locked"],
  ["/goal/x", "Nothing in this part of the sky"],
  ["/add-to-list/x", "Nothing in this part of the sky"],
])("the sheet %s opens no second set of tabs", async (url, text) => {
  await launchApp(url);
  expectText(text);
  expect(getTabStack()).toEqual(["index"]);
});

test("an unknown kanji's page returns to the open Search screen", async () => {
  await launchApp("/(signed-in)/(tabs)/(home)/kanji/x");
  await openTab("Search");
  await openTab("Study");
  await pressButtons("Search for a kanji");
  expect(getTabStack()).toEqual(["search"]);
});
