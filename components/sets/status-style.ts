import type { KanjiStatus } from "@sumizora/core";
import type { ViewStyle } from "react-native";

import type { ColorName, Theme } from "@/constants/palette";

export const STATUS_LABELS: Record<KanjiStatus, string> = {
  known: "Known",
  learning: "Learning",
  unseen: "New",
  locked: "Locked",
};

export const STATUS_COLORS: Record<KanjiStatus, { background: ColorName; ink: ColorName }> = {
  known: { background: "button", ink: "onButton" },
  learning: { background: "accentFill", ink: "text" },
  unseen: { background: "card", ink: "muted" },
  locked: { background: "fill", ink: "muted" },
};

export function getStatusStyle(status: KanjiStatus, colors: Theme["colors"]): ViewStyle {
  const backgroundColor = colors[STATUS_COLORS[status].background];
  if (status !== "unseen") return { backgroundColor };
  return { backgroundColor, borderWidth: 1, borderStyle: "dashed", borderColor: colors.outline };
}
