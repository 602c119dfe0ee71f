import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { act, fireEvent, renderRouter, screen, userEvent } from "expo-router/testing-library";
import * as SecureStore from "expo-secure-store";
import { Dimensions, Linking } from "react-native";
import { createMMKV } from "react-native-mmkv";

import { ServicesProvider } from "@/providers/ServicesProvider";
import { createServices } from "@/services/create-services";
import { dismissToast } from "@/services/toast";

import { START_TIME } from "../../services/support/fake-clock";
import { createFakeServer } from "../../services/support/fake-server";

export const CREDENTIALS = { email: "learner@example.com", password: "correct horse" };
export const SUBSCRIPTION = {
  status: "active",
  plan: "yearly",
  currentPeriodEnd: "2099-01-01T00:00:00Z",
};

/** Installs an empty keychain and empty MMKV stores, which outlive a relaunch. */
function installStorage() {
  const keychain = new Map();
  jest.mocked(SecureStore.getItem).mockImplementation((key) => keychain.get(key) ?? null);
  jest.mocked(SecureStore.setItem).mockImplementation((key, value) => keychain.set(key, value));
  jest.mocked(SecureStore.deleteItemAsync).mockImplementation(async (key) => keychain.delete(key));

  const stores = {};
  const createStore = jest.requireActual("react-native-mmkv").createMMKV;
  jest.mocked(createMMKV).mockImplementation(({ id }) => (stores[id] ??= createStore({ id })));
}

function installServer() {
  const server = createFakeServer();
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  globalThis.fetch = async (path, { headers, body }) => {
    if (!(await getNetworkStateAsync()).isConnected) throw new TypeError("Network request failed");
    const token = headers.Authorization?.replace("Bearer ", "");
    const response = server.handleRequest({ path, token, body: body && JSON.parse(body) });
    const text = JSON.stringify(response.body) ?? "";
    return { ok: response.status < 300, status: response.status, text: async () => text };
  };
  return server;
}

async function renderApp(url: string, services) {
  const link = encodeURI(`sumizora://${url}`);
  // The router asks Expo on iOS, and React Native on Android.
  jest.spyOn(jest.requireMock("expo-linking"), "getLinkingURL").mockReturnValue(link);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);

  const { getPathname } = renderRouter("./app", {
    initialUrl: null,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  // The first pass mounts the screen, and the second whatever waited for its layout.
  await advanceTime();
  await advanceTime();
  return { services, getPathname };
}

/**
 * Starts a fresh installation from a link to `url`, with the real routes and services. The returned
 * `account` is the fake server's record, which `entitlement`, `settings` and `reviews` seed.
 */
export async function launchApp(url: string, options = {}) {
  const { isSignedIn = true, entitlement, settings, reviews = [], createBilling } = options;
  jest.useFakeTimers({ now: START_TIME });
  dismissToast();
  installStorage();
  const server = installServer();
  const account = server.getAccount(CREDENTIALS.email);
  Object.assign(account.entitlement, entitlement);
  Object.assign(account.settings, settings);
  account.reviews.push(...reviews);
  const services = createServices({ apiUrl: "", createBilling });
  if (isSignedIn) await services.auth.signIn(CREDENTIALS);
  return { server, account, ...(await renderApp(url, services)) };
}

/** Ends the process without notice, and starts another on the same storage and server. */
export function relaunchApp(url = "/") {
  screen.unmount();
  jest.useFakeTimers({ now: Date.now() });
  return renderApp(url, createServices({ apiUrl: "" }));
}

export async function setOnline(isConnected: boolean) {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });
  const [notifyApp] = jest.mocked(addNetworkStateListener).mock.lastCall;
  act(() => notifyApp({ isConnected }));
  await advanceTime();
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

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl("button", name);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export function expectText(text: string | RegExp) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}
