import { MS_PER_DAY } from "@sumizora/core";
import { act, screen } from "expo-router/testing-library";

import {
  advanceTime,
  expectText,
  launchApp,
  pressButtons,
  setOnline,
  SUBSCRIPTION,
} from "./support/app";

/** Opens the Paywall from a locked kanji, with a vendor whose checkout ends in `result`. */
async function openPaywall(result: string) {
  const billing = {
    getPlans: async () => [{ id: "yearly", price: "$39.99", pricePerMonth: "$3.33" }],
    refreshEntitlement: async () => {},
    async startCheckout() {
      if (result === "success") Object.assign(account.entitlement, SUBSCRIPTION);
      return result;
    },
  };
  const { account } = await launchApp("/kanji/鬱", { createBilling: () => billing });
  await pressButtons("Upgrade");
}

test("a completed checkout unlocks the page below the Paywall", async () => {
  await openPaywall("success");
  await pressButtons("Continue to checkout", "Continue");
  expectText("Stroke order");
});

test.each(["failed", "cancelled"])("a %s checkout leaves the page locked", async (result) => {
  await openPaywall(result);
  await pressButtons("Continue to checkout");
  expectText("Payment not completed");
  await pressButtons("Close");
  expectText("Upgrade");
});

test("a report of being offline is shown, but does not disable the checkout", async () => {
  await openPaywall("success");
  await setOnline(false);
  expectText(/Connect to subscribe/);
  expect(screen.getByRole("button", { name: "Continue to checkout" })).toBeEnabled();
});

test("a cancelled checkout waits three seconds for a hanging server", async () => {
  await openPaywall("cancelled");
  globalThis.fetch = () => new Promise(() => {});
  await pressButtons("Continue to checkout");
  await advanceTime(3_000);
  expectText(/We couldn’t check with our server/);
});

test("a returning subscriber's Start waits three seconds for a hanging server", async () => {
  const { services } = await launchApp("/", { entitlement: SUBSCRIPTION });
  globalThis.fetch = () => new Promise(() => {});
  jest.setSystemTime(Date.now() + 8 * MS_PER_DAY);
  act(() => services.auth.store.getState().userServices.entitlement.observeClock());
  expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
  await advanceTime(3_000);
  expect(screen.getByRole("button", { name: "Start" })).toBeEnabled();
  expectText(/We couldn’t check your subscription/);
});

test("a device that has not checked the subscription offers no checkout", async () => {
  const { services } = await launchApp("/kanji/鬱");
  const { entitlement } = services.auth.store.getState().userServices;
  act(() => entitlement.store.setState({ entitlement: null }));
  expectText("Check again");
  expect(screen.queryByText("Upgrade")).toBeNull();
});

test("a locked kanji says that a payment is being confirmed", async () => {
  const { services } = await launchApp("/kanji/鬱");
  act(() => services.auth.store.getState().userServices.entitlement.recordPayment());
  expectText("Confirming your payment");
});

test("an overdue subscription is managed, not bought again", async () => {
  const billing = { manage: jest.fn(), refreshEntitlement: async () => {} };
  const entitlement = {
    ...SUBSCRIPTION,
    status: "past_due",
    currentPeriodEnd: "2020-01-01T00:00:00Z",
  };
  await launchApp("/upgrade", { entitlement, createBilling: () => billing });
  await pressButtons("Manage subscription");
  expect(billing.manage).toHaveBeenCalled();
});
