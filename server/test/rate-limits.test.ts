import { expect, it, vi } from "vitest";

import { PASSWORD, runInParallel } from "./support/api-client.ts";
import {
  advanceClock,
  createEmail,
  describeApi,
  describeInMemory,
  type TestApi,
} from "./support/test-api.ts";

function sendFrom(api: TestApi, forwardedFor: string) {
  return api.guest.post("/auth/signin", {}).set("X-Forwarded-For", forwardedFor);
}

/** An IP_RATE_LIMIT of 1 allows five requests. */
function exhaustRequests(api: TestApi, forwardedFor: string) {
  return runInParallel(5, () => sendFrom(api, forwardedFor).expect(400));
}

describeApi("rate limits by address and source", (api) => {
  const guessPassword = (email: string) =>
    api.guest.post("/auth/signin", { email, password: "wrong" });
  const signIn = (email: string) => api.guest.post("/auth/signin", { email, password: PASSWORD });
  const requestCode = (email: string) => api.guest.post("/auth/reset", { email });

  it("checks five of 100 parallel password guesses", async () => {
    const { email } = await api.createAccount();
    const statuses = (await runInParallel(100, () => guessPassword(email))).map(
      ({ status }) => status,
    );
    expect(statuses.sort()).toEqual([...Array(5).fill(401), ...Array(95).fill(429)]);
  });

  it("says when to retry, and allows a sign-in then", async () => {
    const { email } = await api.createAccount();
    await runInParallel(5, () => guessPassword(email));
    const { body, headers } = await signIn(email).expect(429);
    expect(body.message).toBe("Too many tries. Please try again in 10 minutes.");
    advanceClock({ minutes: Number(headers["retry-after"]) / 60 });
    await signIn(email).expect(200);
  });

  it("restarts the count after a successful sign-in", async () => {
    const { email } = await api.createAccount();
    await runInParallel(4, () => guessPassword(email));
    await signIn(email).expect(200);
    await signIn(email).expect(200);
  });

  it("mails an address at most five times an hour", async () => {
    const email = createEmail();
    await runInParallel(5, () => requestCode(email).expect(202));
    await api.guest.post("/auth/signup", { email, password: PASSWORD }).expect(429);
  });

  it("mails an address at most ten times a day", async () => {
    const email = createEmail();
    for (let hour = 0; hour < 2; hour++) {
      await runInParallel(5, () => requestCode(email).expect(202));
      advanceClock({ minutes: 60 });
    }
    expect((await requestCode(email).expect(429)).body.message).toContain("in 22 hours");
  });
});

describeApi(
  "rate limits by IP behind a trusted proxy",
  (api) => {
    it("counts each client separately", async () => {
      await exhaustRequests(api, "192.0.2.1");
      await sendFrom(api, "192.0.2.1").expect(429);
      await sendFrom(api, "192.0.2.2").expect(400);
    });

    it("ignores addresses that the client prepends", async () => {
      await exhaustRequests(api, "198.51.100.1, 192.0.2.3");
      await sendFrom(api, "198.51.100.2, 192.0.2.3").expect(429);
    });

    it.each([
      ["192.0.2.4", "192.0.2.4:51234"],
      ["2001:db8:0:3::1", "[2001:db8:0:3::1]:51234"],
    ])("counts %s and %s as one client", async (address, addressWithPort) => {
      await exhaustRequests(api, address);
      await sendFrom(api, addressWithPort).expect(429);
    });

    it("counts an IPv6 /64 as one client", async () => {
      await exhaustRequests(api, "2001:db8:0:1::1");
      await sendFrom(api, "2001:db8:0:1:ffff::2").expect(429);
      await sendFrom(api, "2001:db8:0:2::1").expect(400);
    });
  },
  { IP_RATE_LIMIT: 1, TRUSTED_PROXIES: ["loopback"] },
);

describeInMemory(
  "rate limits by IP with no trusted proxy",
  (api) => {
    it("ignores X-Forwarded-For", async () => {
      await exhaustRequests(api, "192.0.2.1");
      await sendFrom(api, "192.0.2.2").expect(429);
    });
  },
  { IP_RATE_LIMIT: 1 },
);

describeInMemory(
  "rate limits by account",
  (api) => {
    async function createAccountAtLimit() {
      vi.setSystemTime("2027-01-01T12:00:45Z");
      const account = await api.createAccount();
      await runInParallel(2, () => account.get("/reviews").expect(200));
      return account;
    }

    it("refuses every token of the account until the minute ends", async () => {
      const otherDevice = await api.signIn((await createAccountAtLimit()).email);
      await otherDevice.get("/settings").expect(429).expect("Retry-After", "15");
    });

    it("counts each account separately", async () => {
      await createAccountAtLimit();
      await (await api.createAccount()).get("/reviews").expect(200);
    });

    it("restarts the count in the next minute", async () => {
      const account = await createAccountAtLimit();
      advanceClock({ minutes: 0.25 });
      await account.get("/reviews").expect(200);
    });
  },
  { ACCOUNT_RATE_LIMIT: 2 },
);
