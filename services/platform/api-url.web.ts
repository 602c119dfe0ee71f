/** By default, the server that serves the web app is also its API. */
export function getApiUrl(): string {
  return process.env.EXPO_PUBLIC_API_URL || window.location.origin;
}
