import "expo-router/testing-library";

import { Alert, Dimensions, Platform, View } from "react-native";

// Metro inlines this. expo-router is not transformed here, and reads it at run time.
Object.assign(process.env, { EXPO_OS: Platform.OS });

// The router's testing library replaces Reanimated, whose real hooks also run under Jest.
jest.dontMock("react-native-reanimated");

// MMKV keeps its stores in memory under Jest, but still imports Nitro.
jest.mock("react-native-nitro-modules", () => ({ NitroModules: {} }));
jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn() }));

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

// A phone shows only the selected tab, but React renders all of them.
jest.mock("react-native-screens", () => {
  const screens = jest.requireActual("react-native-screens");
  const { createElement } = jest.requireActual("react");
  const Screen = (props) =>
    createElement(screens.Tabs.Screen, { ...props, "aria-hidden": props.pointerEvents === "none" });
  return { ...screens, __esModule: true, Tabs: { ...screens.Tabs, Screen } };
});

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

jest.mock("expo-secure-store", () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

jest.mock("expo-network", () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  performAndroidHapticsAsync: jest.fn(),
}));

jest.mock("expo-notifications", () => jest.requireActual("./notifications").fakeNotifications);

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

jest.mock("expo-speech", () => ({ getAvailableVoicesAsync: async () => [{ language: "ja-JP" }] }));

beforeEach(() => void jest.spyOn(Alert, "alert").mockReset());

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: WINDOW, screen: WINDOW });

// FlashList renders no rows until it has measured its container.
jest
  .mocked(View.prototype.measureLayout)
  .mockImplementation((_parent, onSuccess) => onSuccess(0, 0, WINDOW.width, WINDOW.height));
