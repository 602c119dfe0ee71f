import { createRequire } from "node:module";

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Without these, the Expo CLI needs the internet to start. */
export const EXPO_OFFLINE_VARIABLES = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};
