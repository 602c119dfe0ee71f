import { act, fireEvent, screen } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import { advanceTime, launchApp, pressButtons } from "./support/app";
import { fireGesture } from "./support/gestures";
import { dismissScreen } from "./support/navigation";
import { expectOnlyWorklets } from "./support/worklets";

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
