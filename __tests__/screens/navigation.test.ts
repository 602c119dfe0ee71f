import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { SKY_COLORS } from "@/constants/palette";
import { showToast } from "@/services/toast";

import { expectText, launchApp, pressButtons, typeText } from "./support/app";
import {
  dismissScreen,
  getScreenProps,
  getTabProps,
  openTab,
  pressAlertButton,
  pressAndroidBack,
} from "./support/navigation";

describe("tabs", () => {
  test.each(["Study", "Search", "Stats", "Profile"])(
    "%s has a large native title",
    async (title) => {
      await launchApp("/");
      await openTab(title);
      expect(getScreenProps().headerConfig).toMatchObject({
        title,
        largeTitle: true,
        hidden: false,
      });
    },
  );

  test.each([
    ["18.6", false],
    ["26.0", Platform.OS === "ios"],
  ])("on version %s, a large title's bar has isTransparent = %s", async (version, expected) => {
    const versionSpy = jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
    await launchApp("/");
    versionSpy.mockRestore();
    expect(getScreenProps().headerConfig.backgroundColor === "transparent").toBe(expected);
  });

  test("a page that does not scroll is laid out below its header", async () => {
    await launchApp("/search");
    expect(getScreenProps().headerConfig.translucent).toBe(false);
  });

  test("a tab is not mounted before its first visit", async () => {
    await launchApp("/");
    expect(screen.queryByTestId("sky", { includeHiddenElements: true })).toBeNull();
  });

  test("a tab keeps its stack", async () => {
    const { getPathname } = await launchApp("/about");
    await openTab("Study");
    await openTab("Profile");
    expect(getPathname()).toBe("/about");
  });

  test("a linked page has its tab's first screen below it", async () => {
    const { getPathname } = await launchApp("/about");
    await dismissScreen();
    expect(getPathname()).toBe("/profile");
  });

  test("the bar takes the sky's colours only over the Constellation", async () => {
    const getAppearance = (title) =>
      JSON.stringify(getTabProps(title)[Platform.OS].standardAppearance);
    await launchApp("/");
    expect(getAppearance("Study")).not.toContain(SKY_COLORS.skyControl);
    await openTab("Constellation");
    expect(getAppearance("Constellation")).toContain(SKY_COLORS.skyControl);
  });

  test("a kanji page opens its star in the Constellation", async () => {
    const { getPathname } = await launchApp("/kanji/休");
    await pressButtons("Show in the constellation");
    expect(getPathname()).toBe("/constellation");
    expectText("rest");
  });
});

describe("presentation", () => {
  test.each([
    ["/upgrade", "modal"],
    ["/known", "modal"],
    ["/story/休", "modal"],
    ["/item/休", "formSheet"],
    ["/kanji/休", "push"],
  ])("%s is presented as %s", async (url, stackPresentation) => {
    await launchApp(url);
    expect(getScreenProps().stackPresentation).toBe(stackPresentation);
  });

  test("a linked modal closes to Study", async () => {
    const { getPathname } = await launchApp("/known");
    await pressButtons("Close");
    expect(getPathname()).toBe("/");
  });

  test("a toast is shown while a modal is open", async () => {
    await launchApp("/upgrade");
    act(() => showToast({ message: "Saved" }));
    expectText("Saved");
    expect(screen.UNSAFE_queryByType(FullWindowOverlay) !== null).toBe(Platform.OS === "ios");
  });

  test("a toast can be dismissed", async () => {
    await launchApp("/upgrade");
    act(() => showToast({ message: "Saved" }));
    await pressButtons("Dismiss");
    expect(screen.queryByText("Saved")).toBeNull();
  });

  test("a dragged sheet closes to its opener", async () => {
    const { getPathname } = await launchApp("/constellation");
    await pressButtons(/^List/);
    await dismissScreen();
    expect(getPathname()).toBe("/constellation");
  });

  test("a page that a sheet opens replaces the sheet", async () => {
    const { getPathname } = await launchApp("/constellation");
    await pressButtons(/^List/, /^木/);
    expect(getScreenProps().stackPresentation).toBe("push");
    await dismissScreen();
    expect(getPathname()).toBe("/constellation");
  });
});

describe("an edited story", () => {
  async function editStory() {
    const app = await launchApp("/kanji/休");
    await pressButtons("Write your own");
    await typeText("Your story", "A nap under a tree.");
    return app;
  }

  async function requestSystemDismissal() {
    if (Platform.OS === "android") return pressAndroidBack();
    const { preventNativeDismiss, onNativeDismissCancelled } = getScreenProps();
    expect(preventNativeDismiss).toBe(true);
    act(() => onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
  }

  test("stays open when the alert is cancelled", async () => {
    const { getPathname } = await editStory();
    await requestSystemDismissal();
    await pressAlertButton("Discard your changes?", "Keep writing");
    expect(getPathname()).toBe("/story/休");
  });

  test("closes when the alert is confirmed", async () => {
    const { getPathname } = await editStory();
    await requestSystemDismissal();
    await pressAlertButton("Discard your changes?", "Discard");
    expect(getPathname()).toBe("/kanji/休");
  });

  test("is never written back to its field", async () => {
    await editStory();
    const { value, defaultValue } = screen.getByLabelText("Your story").props;
    expect({ value, defaultValue }).toEqual({ value: undefined, defaultValue: "" });
  });
});

if (Platform.OS === "ios") {
  describe("swiping back", () => {
    const NO_SWIPES = { gestureEnabled: false, fullScreenSwipeEnabled: false };

    test("is disabled in writing practice", async () => {
      await launchApp("/kanji/休");
      await pressButtons("Practise writing");
      expect(getScreenProps()).toMatchObject(NO_SWIPES);
    });

    test("is disabled in a session", async () => {
      await launchApp("/");
      await pressButtons("Start");
      expect(getScreenProps()).toMatchObject(NO_SWIPES);
    });
  });
}

if (Platform.OS === "android") {
  describe("the back button", () => {
    test("ends a session at its summary", async () => {
      await launchApp("/");
      await pressButtons("Start", "Got it");
      await pressAndroidBack();
      expectText("1 new star");
    });

    test("leaves a session that has no answers", async () => {
      const { getPathname } = await launchApp("/");
      await pressButtons("Start");
      await pressAndroidBack();
      expect(getPathname()).toBe("/");
    });

    test("closes a sheet over a session, and not the session", async () => {
      const { getPathname } = await launchApp("/");
      await pressButtons("Start");
      await act(async () => router.push("/item/木"));
      await pressAndroidBack();
      expect(getPathname()).toBe("/session");
      expectText("Got it");
    });

    test("returns from another tab to Study", async () => {
      const { getPathname } = await launchApp("/");
      await openTab("Stats");
      await pressAndroidBack();
      expect(getPathname()).toBe("/");
    });
  });
}
