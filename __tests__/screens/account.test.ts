import { createHistory } from "../services/support/reviews";
import {
  advanceTime,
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

test("a new account with the same address is offered the device's copy", async () => {
  const { server, account } = await launchApp("/", { reviews: createHistory(3) });
  server.accountsByToken.clear();
  account.user.id = "99999999-0000-4000-8000-000000000000";
  account.reviews = [];
  await setOnline(false);
  await setOnline(true);
  await typeText("Password", CREDENTIALS.password);
  await pressButtons("Sign in", "Bring it in");
  await advanceTime(1_000);
  expectText("Today’s session");
  expect(account.reviews).toHaveLength(3);
});
