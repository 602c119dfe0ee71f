// One file, because Jest evaluates React Native and the whole app again for each.
import { fireEvent, screen, act } from "expo-router/testing-library";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { readdirSync } from "node:fs";
import { DeviceEventEmitter, Dimensions, Platform } from "react-native";

import { SYNC_DELAY_MS } from "../services/support/device";
import { advanceTime, CREDENTIALS, launchApp, pressButtons, pressTab } from "./support/app";
import { drawStroke, getStrokePoints, writeKanji } from "./support/gestures";
import { finishSession, passCard } from "./support/session";
import { getUiThreadCallbacks, listNonWorklets } from "./support/worklets";

const SUBSCRIPTION = { status: "active", plan: "yearly", currentPeriodEnd: "2099-01-01T00:00:00Z" };
const SHORT_SESSIONS = { dailySize: { value: 5, editedAt: 1 } };

const ROUTES = [
  { url: "/welcome", text: "Sumizora", isSignedIn: false },
  { url: "/reset", text: "Reset your password", isSignedIn: false },
  { url: "/", text: "Today’s session" },
  { url: "/constellation", text: "Your first star to light" },
  { url: "/search", text: "Start with what you know" },
  { url: "/stats", text: "See how you grow" },
  { url: "/profile", text: "Session size" },
  { url: "/about", text: "About" },
  { url: "/time-zone", text: "This device’s time zone" },
  { url: "/delete-account", text: "Delete my account" },
  { url: "/known", text: "Whole levels" },
  { url: "/upgrade", text: "Open the whole sky" },
  { url: "/kanji/休", text: "Stroke order" },
  { url: "/story/休", text: "Our story" },
  { url: "/write/休", text: "Watch its 6 strokes" },
  { url: "/not-found", text: "Nothing in this part of the sky" },
];

/** These leave at once unless a flow leads to them, so the tests of those flows cover them. */
const FLOW_URLS = ["/confirm", "/session"];

function expectText(text: string | RegExp) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

function expectOnlyWorklets() {
  const callbacks = getUiThreadCallbacks();
  expect(callbacks).not.toHaveLength(0);
  expect(callbacks.flatMap(listNonWorklets)).toEqual([]);
}

describe("routes", () => {
  test.each(ROUTES)("$url renders", async ({ url, text, isSignedIn }) => {
    await launchApp(url, { isSignedIn });
    expectText(text);
  });

  test("every route file is covered", () => {
    const fileUrls = readdirSync("app", { recursive: true })
      .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
      .map((file) => `/${file.replace(/\(.*?\)\/|\+|(index)?\.tsx/g, "").replace("[id]", "休")}`);
    expect(new Set(fileUrls)).toEqual(new Set([...ROUTES.map(({ url }) => url), ...FLOW_URLS]));
  });

  test("a link opens a kanji outside the Basic Multilingual Plane", async () => {
    await launchApp("/kanji/𠮟", { entitlement: SUBSCRIPTION });
    expectText("Stroke order");
  });
});

describe("account", () => {
  test("signing in opens Study", async () => {
    await launchApp("/", { isSignedIn: false });
    await pressTab("Sign in");
    fireEvent.changeText(screen.getByLabelText("Email"), CREDENTIALS.email);
    fireEvent.changeText(screen.getByLabelText("Password"), CREDENTIALS.password);
    await pressButtons("Sign in");
    expectText("Today’s session");
  });

  test("a password reset asks for the emailed code", async () => {
    await launchApp("/reset", { isSignedIn: false });
    fireEvent.changeText(screen.getByLabelText("Email"), CREDENTIALS.email);
    await pressButtons("Send code");
    expectText("Check your email");
  });

  test("the export reaches the share sheet as a file", async () => {
    await launchApp("/profile");
    await pressButtons("Export my data");
    const [fileUri] = jest.mocked(shareAsync).mock.lastCall;
    expect(await new File(fileUri).text()).toContain(CREDENTIALS.email);
  });

  test("deleting the account deletes the exported file", async () => {
    await launchApp("/profile");
    await pressButtons("Export my data", "Delete account");
    fireEvent.changeText(screen.getByLabelText("Type DELETE to confirm"), "DELETE");
    await advanceTime();
    await pressButtons("Delete my account");
    const [fileUri] = jest.mocked(shareAsync).mock.lastCall;
    expect(new File(fileUri).exists).toBe(false);
  });
});

describe("studying", () => {
  test("a completed session uploads a pass for each card", async () => {
    const { account } = await launchApp("/", { settings: SHORT_SESSIONS });
    await pressButtons("Start");
    const cards = await finishSession();
    await advanceTime(SYNC_DELAY_MS);

    expectText("5 new stars");
    expect(account.reviews).toMatchObject(cards.map((card) => ({ ...card, result: "pass" })));
  });

  test("a written card is uploaded as a pass", async () => {
    const { account } = await launchApp("/");
    await pressButtons("Start", "Write it");
    const { kanjiId } = await passCard();
    await advanceTime(SYNC_DELAY_MS);
    expect(account.reviews.at(-1)).toMatchObject({ kanjiId, kind: "writing", result: "pass" });
  });

  test("a recalled card is uploaded as a pass", async () => {
    const { account } = await launchApp("/");
    await pressButtons("Start", "Got it", "End session", "Practise these");
    const { kanjiId } = await passCard();
    await advanceTime(SYNC_DELAY_MS);
    expect(account.reviews.at(-1)).toMatchObject({ kanjiId, kind: "recall", result: "pass" });
  });

  test("a subscriber's charts show a lesson", async () => {
    await launchApp("/", { entitlement: SUBSCRIPTION });
    await pressButtons("Start", "Got it", "End session", "Done");
    await pressTab("Stats");
    expect(screen.getByRole("img", { name: "Chart: Kanji learned" })).toBeOnTheScreen();
  });
});

describe("lists", () => {
  const createLayoutEvent = (height) => ({ nativeEvent: { layout: { width: 358, height } } });

  test("the kanji page that Search warms up is not listed as recent", async () => {
    await launchApp("/search");
    await advanceTime(1_000);
    expect(screen.queryByText("Recent")).toBeNull();
  });

  test("search results beyond the first page follow a scroll", async () => {
    await launchApp("/search");
    const list = screen.getByLabelText("Results");
    fireEvent(list, "layout", createLayoutEvent(180));
    fireEvent.changeText(screen.getByLabelText("Search kanji"), "一二三四五六");
    await advanceTime();
    expectText("five");
    expect(screen.queryByText("six")).toBeNull();

    fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y: 10 } } });
    await advanceTime();
    expectText("six");
  });

  test("a row's layout may arrive after a filter has removed the row", async () => {
    await launchApp("/time-zone");
    const lateRow = screen.UNSAFE_getAllByProps({ index: 1 }).find(({ props }) => props.onLayout);
    const reportLayout = lateRow.props.onLayout;
    fireEvent.changeText(screen.getByLabelText("City or country"), "osaka");

    act(() => reportLayout(createLayoutEvent(60)));
    await advanceTime();
    expectText("Tokyo");
  });
});

describe("gestures", () => {
  test("a traced kanji is accepted", async () => {
    await launchApp("/write/休");
    await pressButtons("Trace it");
    await writeKanji("休");
    expectText("Well written");
  });

  test("a reversed stroke is refused", async () => {
    await launchApp("/write/休");
    await pressButtons("Trace it");
    const [firstStroke] = await getStrokePoints("休");
    await drawStroke([...firstStroke].reverse());
    expectText("It goes the other way");
  });

  test("a drawn kanji is found", async () => {
    await launchApp("/search");
    await pressTab("Draw");
    await writeKanji("休");
    expectText("rest");
  });

  test("the canvas calls only worklets on the UI thread", async () => {
    await launchApp("/write/休");
    await pressButtons("Trace it");
    expectOnlyWorklets();
  });

  test("the sky calls only worklets on the UI thread", async () => {
    await launchApp("/constellation");
    expectOnlyWorklets();
  });

  test("a tap on a star opens its page", async () => {
    const { getPathname } = await launchApp("/constellation?focus=休");
    const { width, height } = Dimensions.get("window");
    const nativeEvent = { pageX: width / 2, pageY: height / 2 };
    await act(async () => fireEvent.press(screen.getByTestId("sky"), { nativeEvent }));
    expect(getPathname()).toBe("/kanji/休");
  });
});

if (Platform.OS === "ios") {
  describe("swiping back", () => {
    const getTopScreen = () => screen.UNSAFE_getAllByType("RNSScreen").at(-1);

    test("is disabled in writing practice", async () => {
      await launchApp("/kanji/休");
      await pressButtons("Practise writing");
      expect(getTopScreen()).toHaveProp("gestureEnabled", false);
    });

    test("is disabled in a session", async () => {
      await launchApp("/");
      await pressButtons("Start");
      expect(getTopScreen()).toHaveProp("gestureEnabled", false);
    });
  });
}

if (Platform.OS === "android") {
  describe("the back button", () => {
    async function pressBack() {
      act(() => DeviceEventEmitter.emit("hardwareBackPress"));
      await advanceTime();
    }

    test("ends a session at its summary", async () => {
      await launchApp("/");
      await pressButtons("Start", "Got it");
      await pressBack();
      expectText("1 new star");
    });

    test("leaves a session that has no answers", async () => {
      const { getPathname } = await launchApp("/");
      await pressButtons("Start");
      await pressBack();
      expect(getPathname()).toBe("/");
    });

    test("asks before discarding a story", async () => {
      await launchApp("/kanji/休");
      await pressButtons("Write your own");
      fireEvent.changeText(screen.getByLabelText("Your story"), "A nap under a tree.");
      await pressBack();
      expectText("Discard your changes?");
    });
  });
}
