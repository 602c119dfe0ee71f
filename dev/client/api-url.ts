import { getApiUrl } from "@/services/platform/api-url";

/**
 * Under `npm run dev`, the API runs beside the bundler. On a phone "localhost" is the phone itself,
 * and @expo/metro-runtime sets `window.location` to the bundler's address.
 */
export function getDevApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT;
  if (!port || process.env.EXPO_PUBLIC_API_URL) return getApiUrl();
  return `http://${window.location.hostname}:${port}`;
}
