import { act, screen } from "expo-router/testing-library";
import { Dimensions, useColorScheme } from "react-native";
import { create } from "zustand";

import { launchApp, typeText } from "./support/app";

const WINDOW = Dimensions.get("window");
const useSystemScheme = create(() => "light");

beforeEach(() => {
  jest.mocked(useColorScheme).mockImplementation(useSystemScheme);
  useSystemScheme.setState("light");
  Dimensions.set({ window: WINDOW });
});

describe.each([
  { url: "/story/休", label: "Your story" },
  { url: "/edit-list", label: "List name" },
  { url: "/search", label: "Search kanji" },
])("what React Native writes to the field '$label'", ({ url, label }) => {
  beforeEach(async () => {
    await launchApp(url);
    await typeText(label, "typed");
  });

  test("is the typed text after a switch to dark mode", () => {
    act(() => useSystemScheme.setState("dark"));
    expect(screen.getByLabelText(label).props.defaultValue).toBe("typed");
  });

  test("is the typed text after a change of font scale", () => {
    act(() => Dimensions.set({ window: { ...WINDOW, fontScale: 1.2 } }));
    expect(screen.getByLabelText(label).props.defaultValue).toBe("typed");
  });
});
