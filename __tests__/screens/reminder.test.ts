import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { DatePicker } from "@expo/ui/swift-ui";
import { AndroidImportance } from "expo-notifications";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState, Linking, Platform } from "react-native";

import { SYNC_DELAY_MS } from "../services/support/device";
import { START_TIME } from "../services/support/fake-clock";
import { createHistory } from "../services/support/reviews";
import {
  advanceTime,
  expectText,
  launchApp,
  pressButtons,
  relaunchApp,
  setOnline,
  typeText,
} from "./support/app";
import { openTab } from "./support/navigation";
import { notificationCenter, resetNotificationCenter } from "./support/notifications";

const MS_PER_DAY = 86_400_000;
/** On the same date as START_TIME in every time zone. */
const LATER_TODAY = START_TIME + 10 * 60_000;
const IS_ANDROID = Platform.OS === "android";

// Android's time dialog calls a function that jest-expo's mock of ExpoUI lacks.
jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  const requireNativeModule = (name) =>
    Object.assign(
      expo.requireNativeModule(name),
      name === "ExpoUI" && { getMaterialColors: () => ({}) },
    );
  return { ...expo, requireNativeModule };
});

// jest-expo reports a fixed time zone, whereas a phone's agrees with that of `Date`.
jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  getCalendars: () => [{ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone }],
}));

beforeEach(() => {
  resetNotificationCenter();
  jest.mocked(AppState.addEventListener).mockClear();
});

const listTimes = () => notificationCenter.requests.map(({ trigger }) => trigger.date);

async function switchReminder(value: boolean) {
  fireEvent(screen.getByLabelText("Daily reminder"), "valueChange", value);
  await advanceTime();
}

async function pickTime(time: number) {
  if (IS_ANDROID) {
    await pressButtons(/Remind me at/);
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, new Date(time));
  } else {
    fireEvent(screen.UNSAFE_getByType(DatePicker), "dateChange", new Date(time));
  }
  await advanceTime();
}

async function launchWithReminder() {
  const app = await launchApp("/profile");
  await switchReminder(true);
  await pickTime(LATER_TODAY);
  return app;
}

async function enterForeground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([type, listener]) => type === "change" && listener("active")));
  await advanceTime(SYNC_DELAY_MS);
}

async function pressNotification() {
  act(() => [...notificationCenter.pressListeners].forEach((listener) => listener()));
  await advanceTime();
}

describe("the offer", () => {
  beforeEach(async () => {
    await launchApp("/");
    await pressButtons("Start", "Got it", "End session");
  });

  test("follows the first session, without a permission prompt", () => {
    expectText("Daily reminder");
    expect(notificationCenter.status).toBe("undetermined");
  });

  test("schedules the next kanji when it is accepted", async () => {
    await switchReminder(true);
    expect(notificationCenter.requests[0].content.title).toBe("Your next kanji is 人");
  });

  test("is not repeated, even after a relaunch", async () => {
    await pressButtons("Done");
    await relaunchApp();
    await pressButtons("Start", "Got it", "End session");
    expectText("1 new star");
    expect(screen.queryByText("Daily reminder")).toBeNull();
  });
});

describe("the schedule", () => {
  test("starts at the picked time, and ends after a week", async () => {
    await launchWithReminder();
    expect(listTimes()).toEqual([LATER_TODAY, ...Array(6).fill(expect.any(Number))]);
  });

  test("is extended by a relaunch", async () => {
    await launchWithReminder();
    jest.setSystemTime(START_TIME + 10 * MS_PER_DAY);
    await relaunchApp();
    expect(listTimes().map((time) => time > Date.now())).toEqual(Array(7).fill(true));
  });

  test("skips today after an answer", async () => {
    await launchWithReminder();
    await openTab("Study");
    await pressButtons("Start", "Got it");
    expect(listTimes()[0]).toBe(LATER_TODAY + MS_PER_DAY);
  });

  test("skips today when study on another device arrives", async () => {
    const { account, services } = await launchWithReminder();
    account.reviews.push(...createHistory(1));
    await act(() => services.auth.store.getState().userServices.sync.syncAfter(0));
    await advanceTime(SYNC_DELAY_MS);
    expect(listTimes()[0]).toBe(LATER_TODAY + MS_PER_DAY);
  });
});

describe("reminders stop", () => {
  let app;
  beforeEach(async () => {
    app = await launchWithReminder();
    expect(listTimes()).toHaveLength(7);
  });

  test("when they are switched off", async () => {
    await switchReminder(false);
    expect(listTimes()).toEqual([]);
  });

  test("at a sign-out, even while some are being scheduled", async () => {
    notificationCenter.scheduleDelayMs = 1_000;
    await pickTime(LATER_TODAY + 60_000);
    await pressButtons("Sign out");
    await advanceTime(10_000);
    expect(listTimes()).toEqual([]);
  });

  test("when the server refuses the token", async () => {
    app.server.accountsByToken.clear();
    await setOnline(false);
    await setOnline(true);
    expect(app.getPathname()).toBe("/welcome");
    expect(listTimes()).toEqual([]);
  });

  test("when the account is deleted", async () => {
    await pressButtons("Delete account");
    await typeText("Type DELETE to confirm", "DELETE");
    await pressButtons("Delete my account");
    expect(listTimes()).toEqual([]);
  });

  test("when the permission is revoked, and Profile says so", async () => {
    notificationCenter.status = "denied";
    await enterForeground();
    expect(listTimes()).toEqual([]);
    expectText("Notifications are off");
  });

  if (IS_ANDROID) {
    test("when their channel is turned off, and Profile says so", async () => {
      const { channelId } = notificationCenter.requests[0].trigger;
      notificationCenter.channels.get(channelId).importance = AndroidImportance.NONE;
      await enterForeground();
      expect(listTimes()).toEqual([]);
      expectText("Notifications are off");
    });
  }
});

describe("after a refused permission", () => {
  beforeEach(async () => {
    notificationCenter.promptAnswer = "denied";
    await launchApp("/profile");
    await switchReminder(true);
    expect(listTimes()).toEqual([]);
  });

  test("a row leads to the system's settings", async () => {
    await pressButtons(/Notifications are off/);
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test("reminders start once it is granted there", async () => {
    notificationCenter.status = "granted";
    await enterForeground();
    expect(listTimes()).toHaveLength(7);
  });
});

describe("a press on a reminder", () => {
  test("opens Study", async () => {
    const { getPathname } = await launchWithReminder();
    await pressNotification();
    expect(getPathname()).toBe("/");
  });

  test("leaves an open session in place", async () => {
    const { getPathname } = await launchApp("/");
    await pressButtons("Start");
    await pressNotification();
    expect(getPathname()).toBe("/session");
  });
});
