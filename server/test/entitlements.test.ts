import { entitlementSchema } from "@sumizora/core";
import { expect, it } from "vitest";

import type { Client } from "./support/api-client.ts";
import { advanceClock, describeApi } from "./support/test-api.ts";

async function getEntitlement(client: Client) {
  return entitlementSchema.parse((await client.get("/entitlement").expect(200)).body);
}

describeApi("entitlements", (api) => {
  async function createSubscriber() {
    const account = await api.createAccount();
    await account.post("/dev/entitlement", { plan: "monthly" }).expect(200);
    return account;
  }

  it("reports none for a new account", async () => {
    const entitlement = await getEntitlement(await api.createAccount());
    expect(entitlement).toMatchObject({ status: "none", plan: null, currentPeriodEnd: null });
  });

  it.each([
    [29, "active"],
    [30, "past_due"],
  ])("reports a 30-day subscription on day %i as %s", async (days, status) => {
    const account = await createSubscriber();
    advanceClock({ days });
    expect(await getEntitlement(account)).toMatchObject({ status, plan: "monthly" });
  });

  it.each([
    [29, "active"],
    [30, "canceled"],
  ])("reports a cancelled subscription on day %i as %s", async (days, status) => {
    const account = await createSubscriber();
    await account.post("/dev/entitlement/cancel").expect(200);
    advanceClock({ days });
    expect((await getEntitlement(account)).status).toBe(status);
  });

  it("tells a cancelled subscription from a renewing one", async () => {
    const account = await createSubscriber();
    expect((await getEntitlement(account)).cancelAtPeriodEnd).toBe(false);
    await account.post("/dev/entitlement/cancel").expect(200);
    expect((await getEntitlement(account)).cancelAtPeriodEnd).toBe(true);
  });

  it("reactivates on a new purchase", async () => {
    const account = await createSubscriber();
    advanceClock({ days: 60 });
    await account.post("/dev/entitlement", { plan: "yearly" });
    expect(await getEntitlement(account)).toMatchObject({ status: "active", plan: "yearly" });
  });
});
