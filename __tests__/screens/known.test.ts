import { readFileSync } from "node:fs";

import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { getTimeAfter, makeReview } from "../../core/test/progress/fixtures";
import { expectText, launchApp, pressButtons, pressControl, typeText } from "./support/app";
import { pressAlertButton } from "./support/navigation";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const readFixture = (name) => readFileSync(`core/test/import/fixtures/${name}`, "utf8");

/** Presses "Choose a file", and returns the copy that the system's picker leaves in the cache. */
async function pickFile(name, text = readFixture(name)) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ name, uri: file.uri }] });
  await pressButtons("Choose a file");
  return file;
}

async function launchKnownScreen() {
  const { services, getPathname } = await launchApp("/known");
  const { reviewLog, collections } = services.auth.store.getState().userServices;
  const getKnownIds = () =>
    [...reviewLog.store.getState().progress.itemStates.values()]
      .flatMap(({ kanjiId, stage }) => (stage === "known" ? kanjiId : []))
      .sort();
  const getStories = () => Object.fromEntries(collections.stories.store.getState().values);
  return { getKnownIds, getStories, getPathname, stories: collections.stories };
}

test("a picked file marks its strong cards", async () => {
  const { getKnownIds } = await launchKnownScreen();
  await pickFile("koohii-flashcards.csv");
  expectText("2 of 4 selected");
  await pressButtons("Mark 2 as known");
  expect(getKnownIds()).toEqual(["一", "二"]);
});

test("the picker's copy is deleted", async () => {
  await launchKnownScreen();
  expect((await pickFile("prose.txt")).exists).toBe(false);
});

test("a cancelled picker keeps the pasted text", async () => {
  await launchKnownScreen();
  await typeText("Text with kanji you know", "山川");
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await pressButtons("Choose a file");
  expectText("2 of 2 selected");
});

test("another column can be added", async () => {
  await launchKnownScreen();
  await pickFile("class-sheet.csv");
  await pressButtons(/Column 1/);
  await pressControl("checkbox", /Column 3/);
  expectText("7 of 7 selected");
});

describe("a file that cannot be used", () => {
  test("an Anki package gets export instructions", async () => {
    await launchKnownScreen();
    await pickFile("deck.apkg", "PK\x03\x04\0\0");
    expectText(/isn’t UTF-8 text.*Notes in Plain Text/);
  });

  test("a failure to decode gets export instructions", async () => {
    await launchKnownScreen();
    jest.spyOn(File.prototype, "text").mockRejectedValueOnce(new Error("Unknown encoding"));
    await pickFile("sheet.xlsx", "");
    expectText(/isn’t UTF-8 text/);
  });

  test("more than 20 MB is refused unread", async () => {
    await launchKnownScreen();
    const readText = jest.spyOn(File.prototype, "text").mockClear();
    await pickFile("deck.txt", "a".repeat(20 * 1024 * 1024 + 1));
    expectText(/more than 20 MB/);
    expect(readText).not.toHaveBeenCalled();
  });
});

describe("a stories file", () => {
  async function pickStories() {
    const app = await launchKnownScreen();
    act(() => app.stories.setValue("明", "Mine."));
    await pickFile("koohii-stories.csv");
    return app;
  }
  const allowReplacing = () =>
    fireEvent(screen.getByLabelText("Replace 1 story I already have"), "valueChange", true);

  test("replaces no story by default", async () => {
    const { getStories } = await pickStories();
    await pressButtons("Mark 2 as known");
    expect(getStories()).toEqual({ 明: "Mine.", 名: expect.stringContaining("In the evening") });
  });

  test("replaces one on request", async () => {
    const { getStories } = await pickStories();
    allowReplacing();
    await pressButtons("Mark 2 as known");
    expect(getStories().明).toContain("The sun borrows the moon");
  });

  test("Undo restores the stories and the marks", async () => {
    const { getStories, getKnownIds } = await pickStories();
    allowReplacing();
    await pressButtons("Mark 2 as known", "Undo");
    expect(getStories()).toEqual({ 明: "Mine." });
    expect(getKnownIds()).toEqual([]);
  });
});

test("closing with pasted text asks first", async () => {
  const { getPathname } = await launchKnownScreen();
  await typeText("Text with kanji you know", "山川");
  await pressButtons("Close");
  expect(getPathname()).toBe("/known");
  await pressAlertButton("Discard your changes?", "Discard");
  expect(getPathname()).toBe("/");
});

test("Unmark removes a mark that was renewed after a lapse", async () => {
  const reviews = [
    makeReview({ kind: "known" }),
    makeReview({ kind: "recall", result: "fail", now: getTimeAfter(1) }),
    makeReview({ kind: "known", now: getTimeAfter(2) }),
  ];
  await launchApp("/kanji/木", { reviews });
  await pressButtons("Unmark");
  await pressAlertButton("Unmark 1 kanji?", "Unmark");
  expectText("Not started");
});
