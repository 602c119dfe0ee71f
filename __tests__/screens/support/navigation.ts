// The tab bar, the header and alerts are native views, which Testing Library's queries cannot find.
import { act, isHiddenFromAccessibility, screen } from "expo-router/testing-library";
import { Alert, DeviceEventEmitter } from "react-native";
import { ScreenStackItem, Tabs } from "react-native-screens";

import { advanceTime } from "./app";

/** Leaves out covered screens and the other tabs. */
export function getVisibleByType(type) {
  return screen.UNSAFE_getAllByType(type).filter((node) => !isHiddenFromAccessibility(node));
}

/** Returns the props of the topmost screen, with those of its header as `headerConfig`. */
export function getScreenProps() {
  return getVisibleByType(ScreenStackItem).at(-1).props;
}

/** Returns the selected tab's route names, bottom first. Throws unless there is one set of tabs. */
export function getTabStack(): string[] {
  const tab = screen
    .UNSAFE_getByType(Tabs.Host)
    .findAllByType(Tabs.Screen)
    .find(({ props }) => props.pointerEvents !== "none");
  // A route's key is its name, a hyphen and 21 random characters.
  return tab.findAllByType(ScreenStackItem).map(({ props }) => props.screenId.slice(0, -22));
}

export function getTabProps(title: string) {
  return screen.UNSAFE_getAllByType(Tabs.Screen).find(({ props }) => props.title === title).props;
}

export async function openTab(title: string) {
  const { screenKey } = getTabProps(title);
  const nativeEvent = { selectedScreenKey: screenKey, provenance: 1, actionOrigin: "user" };
  act(() => screen.UNSAFE_getByType(Tabs.Host).props.onTabSelected({ nativeEvent }));
  await advanceTime();
}

/** Sends the event of the header's back button, a back swipe, or a drag that closes a sheet. */
export async function dismissScreen() {
  act(() => getScreenProps().onDismissed({ nativeEvent: { dismissCount: 1 } }));
  await advanceTime();
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await advanceTime();
}

export async function pressAlertButton(title: string, buttonText: string) {
  const [shownTitle, , buttons] = jest.mocked(Alert.alert).mock.lastCall;
  expect(shownTitle).toBe(title);
  act(() => buttons.find(({ text }) => text === buttonText).onPress?.());
  await advanceTime();
}
