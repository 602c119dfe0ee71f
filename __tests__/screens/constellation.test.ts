import { act, fireEvent, screen } from "expo-router/testing-library";
import { State } from "react-native-gesture-handler";

import { advanceTime, launchApp, pressButtons } from "./support/app";
import { fireGesture, getGestures } from "./support/gestures";
import { dismissScreen } from "./support/navigation";
import { expectOnlyWorklets } from "./support/worklets";

/** The centre of what the header and a focused star's card leave clear. */
const FOCUS_POINT = { pageX: 195, pageY: 378 };

async function tapFocusPoint() {
  // A tap begins the pan without activating it, which fireGesture cannot express.
  act(() => getGestures().forEach(({ handlers }) => handlers.onBegin?.()));
  await act(async () => fireEvent.press(screen.getByTestId("sky"), { nativeEvent: FOCUS_POINT }));
}

function startGlide() {
  return fireGesture("PanGestureHandler", [
    { state: State.END, velocityX: 80, velocityY: 0, translationX: 0 },
  ]);
}

test("the sky calls only worklets on the UI thread", async () => {
  await launchApp("/constellation");
  expectOnlyWorklets();
});

test("a tap on a star opens its page", async () => {
  const { getPathname } = await launchApp("/constellation?focus=休");
  await tapFocusPoint();
  expect(getPathname()).toBe("/kanji/休");
});

test("a tap that stops a glide opens nothing", async () => {
  const { getPathname } = await launchApp("/constellation?focus=休");
  await startGlide();
  await tapFocusPoint();
  expect(getPathname()).toBe("/constellation");
});

test("a tap after a glide has ended opens a page", async () => {
  const { getPathname } = await launchApp("/constellation?focus=休");
  await startGlide();
  await advanceTime(2_000);
  await tapFocusPoint();
  expect(getPathname()).toMatch(/^\/kanji\//);
});

test("a focused star's card leads to its part", async () => {
  const { getPathname } = await launchApp("/constellation?focus=時");
  await pressButtons("Go to 日, sun");
  await advanceTime(1_000);
  await tapFocusPoint();
  expect(getPathname()).toBe("/kanji/日");
});

test("a pinch zooms in", async () => {
  const countStarsInView = async () => {
    await pressButtons(/^List/);
    const title = screen.getByText(/Stars in view/).children.join("");
    await dismissScreen();
    return Number(title.match(/\d+/));
  };
  await launchApp("/constellation");
  await advanceTime(1_000);
  const initialCount = await countStarsInView();
  await fireGesture(
    "PinchGestureHandler",
    [1, 1, 2, 3].map((scale) => ({ scale, focalX: 195, focalY: 422 })),
  );
  expect(await countStarsInView()).toBeLessThan(initialCount / 2);
});
