import { Logger } from "@nestjs/common";
import { beforeEach, expect, it, onTestFinished, vi } from "vitest";

import { createTestReviews } from "./support/reviews.ts";
import { describeOnPostgres } from "./support/test-api.ts";

/** Returns the error codes that the requests of one sync get. */
async function collectSyncErrorCodes(client) {
  const responses = await Promise.all([
    client.post("/reviews/batch", createTestReviews(2)),
    client.get("/reviews"),
    client.post("/stories/batch", [{ kanjiId: "休", value: "Rest.", editedAt: 1 }]),
    client.get("/stories"),
    client.patch("/settings", { dailySize: { value: 20, editedAt: 1 } }),
    client.get("/entitlement"),
  ]);
  return [...new Set(responses.flatMap(({ body }) => body.code ?? []))];
}

beforeEach(() => void vi.spyOn(Logger.prototype, "error").mockReturnValue());

// pg_restore --clean drops the constraints and the tables, then refills the tables one by one.
describeOnPostgres("a database in mid-restore", (api) => {
  it("asks for a sign-in when a token is missing", async () => {
    const account = await api.createAccount();
    await api.database.query("DELETE FROM tokens");
    expect(await collectSyncErrorCodes(account)).toEqual(["unauthorized"]);
  });

  it("reports no deletion when a sync head is missing", async () => {
    const account = await api.createAccount();
    await api.database.query("DELETE FROM sync_heads");
    expect(await collectSyncErrorCodes(account)).not.toContain("account_deleted");
  });

  it("asks for a retry when a table is missing", async () => {
    const account = await api.createAccount();
    await api.database.query("ALTER TABLE tokens RENAME TO dropped");
    onTestFinished(
      async () => void (await api.database.query("ALTER TABLE dropped RENAME TO tokens")),
    );
    expect(await collectSyncErrorCodes(account)).toEqual(["unavailable"]);
  });

  it("asks for a retry when a token's user is missing", async () => {
    const account = await api.createAccount();
    await api.database.query("ALTER TABLE tokens DROP CONSTRAINT tokens_user_id_fkey");
    await api.database.query("DELETE FROM users");
    expect(await collectSyncErrorCodes(account)).toEqual(["unavailable"]);
  });
});

describeOnPostgres("a database whose primary keys are not yet restored", (api) => {
  it("asks for a retry", async () => {
    const account = await api.createAccount();
    await api.database.query("ALTER TABLE reviews DROP CONSTRAINT reviews_pkey");
    expect(await collectSyncErrorCodes(account)).toEqual(["unavailable"]);
  });
});
