import type { NativeStackNavigationOptions } from "expo-router";
import { Platform } from "react-native";

import { CARD_RADIUS } from "@/constants/layout";
import { FONT_FAMILIES } from "@/constants/typography";

export const HEADER_OPTIONS: NativeStackNavigationOptions = {
  // The router's web header has no large title, so there `ScreenHeader` draws one.
  headerShown: Platform.OS !== "web",
  title: "",
  headerShadowVisible: false,
  headerBackButtonDisplayMode: "minimal",
  headerTitleStyle: { fontFamily: FONT_FAMILIES.semibold, fontWeight: undefined },
  headerLargeTitleStyle: { fontFamily: FONT_FAMILIES.bold, fontWeight: undefined },
};

const SHEET_OPTIONS = Platform.select<NativeStackNavigationOptions>({
  // The router draws a form sheet as a full page on the web.
  web: { presentation: "transparentModal" },
  default: {
    presentation: "formSheet",
    // Android's form sheet cannot show a native header.
    headerShown: false,
    sheetAllowedDetents: [0.7, 1],
    sheetGrabberVisible: true,
    sheetCornerRadius: Platform.select({ android: CARD_RADIUS }),
  },
});

const OPTIONS_BY_GROUP: Record<string, NativeStackNavigationOptions> = {
  // A rightward stroke on a writing canvas must never swipe the screen back.
  "(full-screen)": { headerShown: false, gestureEnabled: false, fullScreenGestureEnabled: false },
  "(modals)": { presentation: "modal" },
  "(sheets)": SHEET_OPTIONS,
};

/** A route's directory decides its presentation. `routeName` is, for example, "(modals)/known". */
export function getPresentationOptions(routeName: string): NativeStackNavigationOptions {
  const [group = ""] = routeName.split("/");
  return { ...HEADER_OPTIONS, ...OPTIONS_BY_GROUP[group] };
}
