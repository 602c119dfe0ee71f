import { useSegments } from "expo-router";

const PAGE_SCHEME = { bar: "card", selection: "fill", active: "accent", idle: "muted" } as const;
export const SKY_SCHEME = {
  bar: "skyControl",
  selection: "skyControlSelected",
  active: "skyAccent",
  idle: "skyMuted",
} as const;

/** The Constellation, and the sheet that opens over it. */
const SKY_SEGMENTS = ["constellation", "stars"];

/** Returns the names of the tab bar's colours, which are the sky's over the Constellation. */
export function useTabBarScheme() {
  return useSegments().some((segment) => SKY_SEGMENTS.includes(segment)) ? SKY_SCHEME : PAGE_SCHEME;
}
