import { screen } from "expo-router/testing-library";
import { createMMKV } from "react-native-mmkv";

import { createHistory } from "../services/support/reviews";
import {
  advanceTime,
  expectText,
  launchApp,
  pressButtons,
  relaunchApp,
  typeText,
} from "./support/app";
import { openTab } from "./support/navigation";

const FAILURE_TITLE = "Your progress isn’t here yet";

/** Opens `url` on a device whose first sync gets one page of reviews, and then `getNextPage()`. */
async function launchDuringFirstSync(url: string, getNextPage = () => Promise.reject()) {
  const { account } = await launchApp("/profile");
  account.reviews = createHistory(600);
  createMMKV({ id: "sumizora.v1.checkpoints" }).clearAll();
  const workingFetch = globalThis.fetch;
  globalThis.fetch = (path, init) =>
    path === "/reviews?after=500" ? getNextPage() : workingFetch(path, init);

  const app = await relaunchApp(url);
  // renderRouter resets the fake timers, and with them the launch sync.
  void app.services.auth.store.getState().userServices.sync.syncNow();
  await advanceTime();
  return { ...app, repairLink: () => (globalThis.fetch = workingFetch) };
}

test.each(["/", "/constellation", "/stats", "/lists", "/known", "/levels/N5", "/story/木"])(
  "%s shows the download's progress",
  async (url) => {
    await launchDuringFirstSync(url, () => new Promise(() => {}));
    expectText("500 of 600 reviews");
  },
);

test("Retry completes a failed download, and reveals the screen", async () => {
  const { repairLink } = await launchDuringFirstSync("/stats");
  expectText(FAILURE_TITLE);
  repairLink();
  await pressButtons("Retry");
  expect(screen.getByLabelText("Reviews: 600")).toBeOnTheScreen();
});

test("Kanji I already know accepts no import until the account's stories have arrived", async () => {
  const { repairLink } = await launchDuringFirstSync("/known");
  expect(screen.queryByLabelText("Text with kanji you know")).toBeNull();
  repairLink();
  await pressButtons("Retry");
  expect(screen.getByLabelText("Text with kanji you know")).toBeOnTheScreen();
});

test("Study anyway opens Study, with a notice", async () => {
  const { getPathname } = await launchDuringFirstSync("/stats");
  await pressButtons("Study anyway");
  expect(getPathname()).toBe("/");
  expectText("Not synced yet");
});

test("Stats keeps waiting after Study anyway", async () => {
  await launchDuringFirstSync("/");
  await pressButtons("Study anyway");
  await openTab("Stats");
  expectText(FAILURE_TITLE);
});

test("a kanji's page does not call it unstarted", async () => {
  await launchDuringFirstSync("/kanji/雨");
  expectText("Practise writing");
  expect(screen.queryByText("Not started")).toBeNull();
});

test("pasted text has no count of learned kanji", async () => {
  await launchDuringFirstSync("/search");
  await typeText("Search kanji", "雨が降る。");
  expect(screen.getByTestId("pasted-text")).not.toHaveTextContent(/You have learned/);
});

test("Study shows no streak after Study anyway", async () => {
  await launchDuringFirstSync("/");
  await pressButtons("Study anyway");
  expect(screen.queryByText("Streak")).toBeNull();
});

test("a list that is made after Study anyway opens", async () => {
  await launchDuringFirstSync("/");
  await pressButtons("Study anyway", /Make a list/);
  await typeText("List name", "Chapter 7");
  await typeText("Kanji to add", "雨");
  await pressButtons("Save list");
  expect(screen.getByRole("button", { name: /^雨, rain/ })).toBeOnTheScreen();
});
