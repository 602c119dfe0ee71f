import DateTimePicker from "@expo/ui/community/datetime-picker";
import { act, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { makeReview } from "../../core/test/progress/fixtures";
import { expectText, launchApp, pressButtons } from "./support/app";

// Jest has no native module for the Android picker.
jest.mock("@expo/ui/community/datetime-picker", () => ({ __esModule: true, default: () => null }));

test("the system's date picker sets a goal", async () => {
  await launchApp("/levels/N5");
  await pressButtons("Set a goal");
  if (Platform.OS === "android") await pressButtons(/Finish by/);
  const { onValueChange } = screen.UNSAFE_getByType(DateTimePicker).props;
  act(() => onValueChange({}, new Date(2030, 6, 4, 23, 30)));
  await pressButtons("Save goal");
  expectText(/You’re on track for 4 July 2030/);
});

test("a forecast that depends on Learn next says so until it is chosen", async () => {
  await launchApp("/levels/N5", { reviews: [makeReview({ kind: "known", kanjiId: "背" })] });
  expectText(/if you choose Learn next/);
  await pressButtons("Learn next");
  expect(screen.queryByText(/if you choose Learn next/)).toBeNull();
});

test("a set that a later choice precedes says so, and can be put first", async () => {
  const { services } = await launchApp("/levels/N5");
  await pressButtons("Learn next");
  const { lessonChoices } = services.auth.store.getState().userServices.study;
  act(() => lessonChoices.queueSet({ type: "unsaved", kanji: "雨" }));
  expectText("They come after 雨.");
  await pressButtons("Put first");
  expectText(/Your lessons start here/);
});
