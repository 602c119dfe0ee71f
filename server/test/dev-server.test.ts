import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { COLLECTIONS, foldReviews, getTrickyReason, isMarked, MS_PER_DAY } from "@sumizora/core";
import { beforeAll, beforeEach, expect, it, onTestFinished, vi } from "vitest";

import { MemoryStorageModule } from "../../dev/server/memory/memory-storage.module.ts";
import { type Login, readLogins } from "../../dev/server/seed/logins.ts";
import { seedLogins } from "../../dev/server/seed/seed-logins.ts";
import { createClient, downloadReviews, runInParallel } from "./support/api-client.ts";
import { createTestReviews } from "./support/reviews.ts";
import { advanceClock, describeInMemory, TestApi } from "./support/test-api.ts";

describeInMemory("test logins", (api) => {
  const [newLearner, returningLearner, subscriber] = readLogins();
  const signIn = ({ email, password }: Login) => api.signIn(email, password);
  const listReviews = async (login: Login) => (await downloadReviews(await signIn(login))).reviews;

  // The simulated histories depend on the date and the time of day.
  const seedTime = new Date(2027, 0, 15, 15);

  beforeAll(async () => {
    vi.setSystemTime(seedTime);
    await seedLogins(api.app);
  });

  beforeEach(() => void vi.setSystemTime(seedTime));

  it("has a new learner", async () => {
    expect(await listReviews(newLearner)).toEqual([]);
  });

  it("has a learner with 20 items and a 10-day gap", async () => {
    const reviews = await listReviews(returningLearner);
    expect(foldReviews(reviews).itemStates.size).toBe(20);
    expect(Math.floor((Date.now() - Date.parse(reviews.at(-1).at)) / MS_PER_DAY)).toBe(10);
  });

  it("has a subscriber with a year of history", async () => {
    expect(foldReviews(await listReviews(subscriber)).days.size).toBeGreaterThan(300);
    expect((await (await signIn(subscriber)).get("/entitlement")).body.status).toBe("active");
  });

  it.each(["lists", "goals"])("gives the subscriber one of %s", async (name) => {
    const { edits } = (await (await signIn(subscriber)).get(`/collections/${name}`)).body;
    expect(edits.map(({ value }) => COLLECTIONS[name].valueSchema.parse(value))).toHaveLength(1);
  });

  it("gives the subscriber marked and tricky kanji", async () => {
    const states = [...foldReviews(await listReviews(subscriber)).itemStates.values()];
    expect([states.some(isMarked), states.some(getTrickyReason)]).toEqual([true, true]);
  });

  it("adds nothing when seeded again on a later day", async () => {
    const client = await signIn(subscriber);
    const { digest } = (await client.get("/reviews")).body;
    advanceClock({ days: 3 });
    await seedLogins(api.app);
    expect((await client.get("/reviews")).body.digest).toEqual(digest);
  });
});

describeInMemory("dev routes", (api) => {
  it("creates a confirmed account", async () => {
    const { user, password } = (await api.guest.post("/dev/accounts")).body;
    await api.guest.post("/auth/signin", { email: user.email, password }).expect(200);
  });

  it("refuses to overwrite an existing account", async () => {
    await api.guest.post("/dev/accounts", { email: (await api.createAccount()).email }).expect(400);
  });

  it.each(["401", "500"])("returns %s to one account until the fault is cleared", async (fault) => {
    const [account, other] = await runInParallel(2, () => api.createAccount());
    await account.post("/dev/faults", { fault }).expect(204);
    await account.get("/reviews").expect(Number(fault));
    await other.get("/reviews").expect(200);
    await account.post("/dev/faults", { fault: null }).expect(204);
    await account.get("/reviews").expect(200);
  });

  it("lets a request time out", async () => {
    const account = await api.createAccount();
    await account.post("/dev/faults", { fault: "timeout" });
    await expect(account.get("/reviews").timeout(200)).rejects.toThrow("Timeout");
  });
});

describeInMemory(
  "a client on another host",
  (api) => {
    it("cannot create an account without a code", async () => {
      await api.guest.post("/dev/accounts").set("X-Forwarded-For", "192.0.2.1").expect(404);
    });
  },
  { TRUSTED_PROXIES: ["loopback"] },
);

it("keeps the in-memory accounts, tokens and reviews across a restart", async () => {
  const directory = await mkdtemp(path.join(tmpdir(), "sumizora-data-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const startApi = () =>
    new TestApi().start(MemoryStorageModule.forRoot(path.join(directory, "server.v8")));
  const reviews = createTestReviews(3);

  const firstRun = await startApi();
  const account = await firstRun.createAccount();
  await account.post("/reviews/batch", reviews);
  await firstRun.stop();

  const secondRun = await startApi();
  onTestFinished(() => secondRun.stop());
  expect((await downloadReviews(createClient(secondRun.url, account.token))).reviews).toEqual(
    reviews,
  );
});
