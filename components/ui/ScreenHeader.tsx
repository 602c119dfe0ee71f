import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { GAP } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { navigateBack } from "@/services/navigation";

import { IconButton } from "./IconButton";

export interface ScreenHeaderProps {
  /** Large on a tab's first screen, which has no `exit`. */
  title?: string;
  /** "close" is for a modal. */
  exit?: "back" | "close";
  trailing?: ReactNode;
}

/** Configures the native stack's header. */
export function ScreenHeader({
  title = "",
  exit,
  trailing,
  isContentFixed,
}: ScreenHeaderProps & { isContentFixed: boolean }) {
  const { colors } = useTheme();
  const leading = exit === "close" && (
    <IconButton icon="close" label="Close" onPress={navigateBack} />
  );
  return (
    <Stack.Screen
      options={{
        title,
        headerLargeTitleEnabled: !exit,
        headerStyle: needsHeaderBackground() ? { backgroundColor: colors.page } : undefined,
        // iOS lays content out under a large title, and only a scroll view insets itself.
        headerTransparent: isContentFixed ? false : undefined,
        headerLeft: leading ? () => <View style={{ marginRight: GAP }}>{leading}</View> : undefined,
        headerRight: trailing ? () => trailing : undefined,
        // On iOS these replace the two above.
        unstable_headerLeftItems: leading ? () => [createHeaderItem(leading)] : undefined,
        unstable_headerRightItems: trailing ? () => [createHeaderItem(trailing)] : undefined,
      }}
    />
  );
}

/** A large title's bar is transparent. Only iOS 26 blurs what is under it, and a colour hides its title. */
function needsHeaderBackground(): boolean {
  return Platform.OS === "ios" && parseInt(Platform.Version, 10) < 26;
}

/** The app's buttons have their own background, so iOS 26 must not add its glass one. */
function createHeaderItem(button: ReactNode) {
  return { type: "custom", element: <>{button}</>, hidesSharedBackground: true } as const;
}
