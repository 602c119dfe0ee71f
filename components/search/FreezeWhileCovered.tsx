import { useNavigation, useSegments } from "expo-router";
import type { PropsWithChildren } from "react";
import { Freeze } from "react-freeze";
import { Platform } from "react-native";

/** On the web a covered screen has no size, so its FlashList would mount every row to fill it. */
export function FreezeWhileCovered({ children }: PropsWithChildren) {
  const [rootSegment] = useSegments();
  const stackState = useNavigation().getState();
  const isCovered = rootSegment !== "(tabs)" || stackState?.index !== 0;
  return <Freeze freeze={Platform.OS === "web" && isCovered}>{children}</Freeze>;
}
