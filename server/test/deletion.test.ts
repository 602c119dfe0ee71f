import { randomUUID } from "node:crypto";

import { beforeEach, expect, it } from "vitest";

import {
  type Client,
  createClient,
  downloadReviews,
  PASSWORD,
  runInParallel,
} from "./support/api-client.ts";
import { createTestReviews } from "./support/reviews.ts";
import {
  advanceClock,
  createEmail,
  describeApi,
  describeOnPostgres,
  type TestApi,
} from "./support/test-api.ts";

const EDITS_BY_COLLECTION = {
  lists: { key: randomUUID(), value: { name: "Chapter 7", kanji: "山川", createdAt: 1 } },
  queuedSets: { key: "level:3", value: { order: 1, source: { type: "level", level: 3 } } },
  goals: {
    key: "level:3",
    value: { date: "2027-07-04", baseline: { endDate: "2027-01-01", dailySize: 15 } },
  },
};

async function createAccountWithData(api: TestApi) {
  const account = await api.createAccount();
  await account.post("/reviews/batch", createTestReviews(3)).expect(200);
  await account
    .post("/stories/batch", [{ kanjiId: "休", value: "Rest.", editedAt: 1 }])
    .expect(200);
  for (const [name, edit] of Object.entries(EDITS_BY_COLLECTION)) {
    await account.post(`/collections/${name}/batch`, [{ ...edit, editedAt: 1 }]).expect(200);
  }
  await account.patch("/settings", { dailySize: { value: 20, editedAt: 1 } }).expect(200);
  await account.post("/dev/entitlement", { plan: "yearly" }).expect(200);
  await api.guest.post("/auth/reset", { email: account.email }).expect(202);
  return account;
}

function deleteAccount(client: Client) {
  return client.post("/account/delete", { confirmation: "DELETE" }).expect(204);
}

describeApi("account deletion", (api) => {
  it("requires the typed confirmation", async () => {
    const account = await api.createAccount();
    await account.post("/account/delete", { confirmation: "yes" }).expect(400);
    await account.get("/entitlement").expect(200);
  });

  it("leaves no account to sign in to", async () => {
    const account = await api.createAccount();
    await deleteAccount(account);
    await api.guest.post("/auth/signin", { email: account.email, password: PASSWORD }).expect(401);
  });

  it("starts a later sign-up from nothing", async () => {
    const account = await createAccountWithData(api);
    await deleteAccount(account);
    await api.guest.post("/auth/signup", { email: account.email, password: PASSWORD });
    const newAccount = createClient(api.url, (await api.confirmCode(account.email)).body.token);
    expect((await downloadReviews(newAccount)).reviews).toEqual([]);
    expect((await newAccount.get("/stories")).body.stories).toEqual([]);
    for (const name of Object.keys(EDITS_BY_COLLECTION)) {
      expect((await newAccount.get(`/collections/${name}`)).body.edits).toEqual([]);
    }
    expect((await newAccount.get("/settings")).body).toEqual({});
    expect((await newAccount.get("/entitlement")).body.status).toBe("none");
  });

  it("leaves other accounts alone", async () => {
    const other = await createAccountWithData(api);
    await deleteAccount(await api.createAccount());
    expect((await downloadReviews(other)).reviews).toHaveLength(3);
  });

  it.each([
    [28, "account_deleted"],
    [29, "unauthorized"],
  ])("answers another device on day %i with %s", async (days, code) => {
    const phone = await api.createAccount();
    const tablet = await api.signIn(phone.email);
    await deleteAccount(phone);
    advanceClock({ days });
    await api.getPurgeJob().fireOnTick();
    expect((await tablet.get("/reviews").expect(401)).body.code).toBe(code);
  });

  it("reports the deletion to a device whose token an earlier reset revoked", async () => {
    const phone = await api.createAccount();
    await api.guest.post("/auth/reset", { email: phone.email });
    await deleteAccount(createClient(api.url, (await api.confirmCode(phone.email)).body.token));
    expect((await phone.get("/reviews").expect(401)).body.code).toBe("account_deleted");
  });

  it("applies a concurrent upload, reports the deletion or asks for a retry", async () => {
    const account = await api.createAccount();
    const upload = () => account.post("/reviews/batch", createTestReviews(50));
    const [earlier, , later] = await Promise.all([
      runInParallel(6, upload),
      deleteAccount(account),
      runInParallel(6, upload),
    ]);
    for (const { body } of [...earlier, ...later]) {
      expect(body.code).toBeOneOf([undefined, "account_deleted", "unavailable"]);
    }
  });
});

describeOnPostgres("stored records", (api) => {
  /** Returns the rows of each table that has any, apart from the migration log. */
  async function readTables() {
    const tables = await api.database.query(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
    );
    const entries = await Promise.all(
      tables.map(async ({ tablename }) => [
        tablename,
        await api.database.query(`TABLE ${tablename}`),
      ]),
    );
    return Object.fromEntries(entries.filter(([, rows]) => rows.length > 0));
  }

  beforeEach(() =>
    api.database.query("TRUNCATE users, codes, rate_limits, deletion_requests CASCADE"),
  );

  it("keeps only the request, its token hashes and the two IP counters after a deletion", async () => {
    await deleteAccount(await createAccountWithData(api));
    expect(await readTables()).toEqual({
      deletion_requests: [expect.objectContaining({ token_hashes: [expect.any(String)] })],
      rate_limits: [expect.anything(), expect.anything()],
    });
  });

  it("stores passwords, codes and tokens only as hashes", async () => {
    const { token } = await createAccountWithData(api);
    const tables = await readTables();
    expect(tables.users[0].password_hash).toMatch(/^\$argon2id\$/);
    expect(tables.codes[0].code_hash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(tables)).not.toContain(token);
  });

  it("does not store the address of an unconfirmed sign-up", async () => {
    const email = createEmail();
    await api.guest.post("/auth/signup", { email, password: PASSWORD }).expect(202);
    expect(JSON.stringify(await readTables())).not.toContain(email);
  });

  it("purges expired codes, tokens and counters, and nothing else", async () => {
    await api.confirmCode((await createAccountWithData(api)).email).expect(200);
    advanceClock({ days: 180 });
    await api.getPurgeJob().fireOnTick();
    expect(Object.keys(await readTables()).sort()).toEqual([
      "collection_edits",
      "entitlements",
      "reviews",
      "sync_heads",
      "users",
    ]);
  });
});
