import Constants from "expo-constants";
import { Platform } from "react-native";

import { getApiUrl } from "@/services/platform/api-url";

/**
 * Under `npm run dev`, the API runs beside the bundler. Its address is derived from the bundler's,
 * because on a phone "localhost" is the phone itself.
 */
export function getDevApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT;
  if (!port || process.env.EXPO_PUBLIC_API_URL) return getApiUrl();

  const bundlerHost = Platform.OS === "web" ? window.location.host : Constants.expoConfig?.hostUri;
  return `http://${new URL(`http://${bundlerHost}`).hostname}:${port}`;
}
