import { entitlementSchema } from "@sumizora/core";

import type { BillingFactory, CheckoutResult, Plan } from "@/services/billing";

import { promptTester } from "./TesterPrompt";

const PLANS: Plan[] = [
  { id: "yearly", price: "$39.99", pricePerMonth: "$3.33" },
  { id: "monthly", price: "$4.99", pricePerMonth: "$4.99" },
];

/** A vendor whose outcomes the tester picks. It writes through routes that only dev/ serves. */
export const createTestBilling: BillingFactory = ({ sendRequest }) => {
  const postEntitlement = (path: string, body?: object) =>
    sendRequest({ method: "POST", path, body, responseSchema: entitlementSchema });

  return {
    getPlans: async () => PLANS,

    async startCheckout(plan) {
      const result = await promptTester<CheckoutResult>("Test checkout", [
        { label: "Succeed", value: "success" },
        { label: "Fail", value: "failed" },
        { label: "Cancel", value: "cancelled" },
      ]);
      if (result === "success") await postEntitlement("/dev/entitlement", { plan });
      return result ?? "cancelled";
    },

    // Every change is written to the server at once, so there is nothing to reconcile.
    refreshEntitlement: async () => {},

    async manage() {
      const shouldCancel = await promptTester("Test subscription", [
        { label: "Keep subscription", value: false },
        { label: "Cancel at the end of the period", value: true },
      ]);
      if (shouldCancel) await postEntitlement("/dev/entitlement/cancel");
    },
  };
};
