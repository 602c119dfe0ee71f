import { act, fireEvent, renderRouter, screen, userEvent } from "expo-router/testing-library";
import * as SecureStore from "expo-secure-store";
import { Dimensions, Linking } from "react-native";

import { ServicesProvider } from "@/providers/ServicesProvider";
import { createServices } from "@/services/create-services";

import { START_TIME } from "../../services/support/fake-clock";
import { createFakeServer } from "../../services/support/fake-server";

export const CREDENTIALS = { email: "learner@example.com", password: "correct horse" };

function installKeychain() {
  const keychain = new Map();
  jest.mocked(SecureStore.getItem).mockImplementation((key) => keychain.get(key) ?? null);
  jest.mocked(SecureStore.setItem).mockImplementation((key, value) => keychain.set(key, value));
}

function installServer() {
  const server = createFakeServer();
  globalThis.fetch = async (path, { headers, body }) => {
    const token = headers.Authorization?.replace("Bearer ", "");
    const response = server.handleRequest({ path, token, body: body && JSON.parse(body) });
    const text = JSON.stringify(response.body) ?? "";
    return { ok: response.status < 300, status: response.status, text: async () => text };
  };
  return server;
}

function setLaunchLink(link: string) {
  // The router asks Expo on iOS, and React Native on Android.
  jest.spyOn(jest.requireMock("expo-linking"), "getLinkingURL").mockReturnValue(link);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
}

/** Runs due timers and promises, and reports the window's size to views that await a layout. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  const layout = { x: 0, y: 0, ...Dimensions.get("window") };
  for (const view of screen.UNSAFE_root.findAll(
    ({ type, props }) => type === "View" && props.onLayout,
  )) {
    fireEvent(view, "layout", { nativeEvent: { layout } });
  }
}

/** Starts a fresh installation from a link to `url`, with the real routes and services. */
export async function launchApp(url: string, options = {}) {
  const { isSignedIn = true, entitlement, settings } = options;
  jest.useFakeTimers({ now: START_TIME });
  setLaunchLink(encodeURI(`sumizora://${url}`));
  installKeychain();
  const account = installServer().getAccount(CREDENTIALS.email);
  Object.assign(account.entitlement, entitlement);
  Object.assign(account.settings, settings);
  const services = createServices({ apiUrl: "" });
  if (isSignedIn) await services.auth.signIn(CREDENTIALS);

  const { getPathname } = renderRouter("./app", {
    initialUrl: null,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  // The first pass mounts the screen, and the second whatever waited for its layout.
  await advanceTime();
  await advanceTime();
  return { account, getPathname };
}

async function pressControl(role: string, name: string) {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const pressTab = (name: string) => pressControl("tab", name);

export async function pressButtons(...names: string[]) {
  for (const name of names) await pressControl("button", name);
}
