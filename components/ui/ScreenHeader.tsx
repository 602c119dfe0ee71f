import { Stack } from "expo-router";
import type { ReactNode } from "react";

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
  return (
    <Stack.Screen
      options={{
        title,
        headerLargeTitleEnabled: !exit,
        // iOS lays content out under a large title, and only a scroll view insets itself.
        headerTransparent: isContentFixed ? false : undefined,
        headerLeft: exit === "close" ? () => <CloseButton /> : undefined,
        headerRight: trailing ? () => trailing : undefined,
      }}
    />
  );
}

function CloseButton() {
  return <IconButton icon="close" label="Close" background="transparent" onPress={navigateBack} />;
}
