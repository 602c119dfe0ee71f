import {
  CREDENTIALS,
  expectText,
  launchApp,
  pressButtons,
  pressControl,
  relaunchApp,
  setOnline,
  typeText,
} from "./support/app";
import { getScreenProps, openTab, pressAlertButton } from "./support/navigation";

test("signing in opens Study", async () => {
  await launchApp("/", { isSignedIn: false });
  await pressControl("tab", "Sign in");
  await typeText("Email", CREDENTIALS.email);
  await typeText("Password", CREDENTIALS.password);
  await pressButtons("Sign in");
  expectText("Today’s session");
});

test("an offline relaunch stays signed in", async () => {
  await launchApp("/");
  await setOnline(false);
  await relaunchApp();
  expectText("Today’s session");
});

test("a relaunch after signing out opens Welcome", async () => {
  await launchApp("/profile");
  await pressButtons("Sign out");
  await relaunchApp();
  expectText("Sumizora");
});

test("signing out with unsent reviews asks first", async () => {
  const { getPathname } = await launchApp("/");
  await setOnline(false);
  await pressButtons("Start", "Got it", "End session", "Done");
  await openTab("Profile");
  await pressButtons("Sign out");
  expect(getPathname()).toBe("/profile");
  await pressAlertButton("Sign out before syncing?", "Sign out anyway");
  expect(getPathname()).toBe("/welcome");
});

test("a password reset asks for the emailed code", async () => {
  await launchApp("/reset", { isSignedIn: false });
  await typeText("Email", CREDENTIALS.email);
  await pressButtons("Send code");
  expect(getScreenProps().headerConfig.title).toBe("Check your email");
});
