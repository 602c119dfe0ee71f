import { randomUUID } from "node:crypto";

import { addToDigest, EMPTY_DIGEST, REVIEW_PAGE_SIZE } from "@sumizora/core";
import { expect, it } from "vitest";

import { MAX_EXTRA_FIELD_BYTES } from "../src/reviews/review-upload.ts";
import { MAX_REVIEW_COUNT } from "../src/reviews/review.store.ts";
import { downloadReviews, getIds, runInParallel } from "./support/api-client.ts";
import { createTestReview, createTestReviews } from "./support/reviews.ts";
import { describeApi, describeOnPostgres } from "./support/test-api.ts";

describeApi("reviews", (api) => {
  it("downloads exactly what was uploaded", async () => {
    const account = await api.createAccount();
    const reviews = createTestReviews(200);
    await account
      .post("/reviews/batch", reviews)
      .expect(200, { acceptedIds: reviews.map(({ id }) => id), rejected: [] });
    expect((await downloadReviews(account)).reviews).toEqual(reviews);
  });

  it("acknowledges resent and repeated ids, and counts each once", async () => {
    const account = await api.createAccount();
    const [first, second, third] = createTestReviews(3);
    await account.post("/reviews/batch", [first, second]);
    const { body } = await account.post("/reviews/batch", [second, third, third, first]);
    expect(body.acceptedIds).toHaveLength(4);
    expect(await downloadReviews(account)).toMatchObject({
      reviews: [first, second, third],
      digest: addToDigest(EMPTY_DIGEST, getIds([first, second, third])),
    });
  });

  it("never changes a stored review, whatever the case of the resent id", async () => {
    const account = await api.createAccount();
    const review = createTestReview();
    await account.post("/reviews/batch", [review]);
    await account.post("/reviews/batch", [{ ...review, id: review.id.toUpperCase(), xp: 99 }]);
    expect((await downloadReviews(account)).reviews).toEqual([review]);
  });

  it("takes the user from the token, not from the review", async () => {
    const [owner, other] = await runInParallel(2, () => api.createAccount());
    await other.post("/reviews/batch", [{ ...createTestReview(), userId: owner.id }]).expect(200);
    expect((await downloadReviews(owner)).reviews).toEqual([]);
  });

  it("lets two users hold the same review id", async () => {
    const [first, second] = await runInParallel(2, () => api.createAccount());
    const review = createTestReview();
    await first.post("/reviews/batch", [createTestReview({ id: review.id })]);
    await second.post("/reviews/batch", [review]);
    expect((await downloadReviews(second)).reviews).toEqual([review]);
  });

  it("derives omitted fields, with the day in the account's time zone", async () => {
    const account = await api.createAccount();
    await account.patch("/settings", { timeZone: { value: "Asia/Tokyo", editedAt: 1 } });
    const fields = {
      id: randomUUID(),
      kanjiId: "休",
      kind: "lesson",
      result: "pass",
      durationMs: 900,
      xp: 10,
    };
    await account.post("/reviews/batch", [
      { ...fields, at: "2026-03-01T21:00:00+01:00", synced: false },
    ]);
    expect((await downloadReviews(account)).reviews).toEqual([
      {
        ...fields,
        at: "2026-03-01T20:00:00.000Z",
        day: "2026-03-02",
        order: Date.UTC(2026, 2, 1, 20),
        sessionId: null,
      },
    ]);
  });

  it.each([
    ["2026-03-01T23:59:59.999999+00:00", "2026-03-01T23:59:59.999Z"],
    ["2026-03-01T23:30:00-05:00", "2026-03-02T04:30:00.000Z"],
    ["1970-01-01T00:00:00Z", "1970-01-01T00:00:00.000Z"],
    ["0008-03-01T12:00:00Z", "0008-03-01T12:00:00.000Z"],
    ["2569-03-01T12:00:00Z", "2569-03-01T12:00:00.000Z"],
  ])("derives the UTC day of %s for an account with no time zone", async (at, expectedAt) => {
    const account = await api.createAccount();
    await account.post("/reviews/batch", [createTestReview({ at, day: undefined })]).expect(200);
    expect((await downloadReviews(account)).reviews).toMatchObject([
      { at: expectedAt, day: expectedAt.slice(0, 10) },
    ]);
  });

  it.each([
    { id: "not-a-uuid" },
    { kind: "" },
    { xp: 2 ** 31 },
    { durationMs: 1.5 },
    { at: "2026-02-30T00:00:00Z" },
    { at: "0000-01-01T00:00:00Z" },
    { at: "9999-12-31T23:59:59-23:00" },
    { day: "0000-01-01" },
  ])("refuses only the review with %j", async (overrides) => {
    const account = await api.createAccount();
    const [before, after] = createTestReviews(2);
    const invalid = { ...createTestReview(), ...overrides };
    const { body } = await account.post("/reviews/batch", [before, invalid, after]).expect(200);
    expect(body).toEqual({
      acceptedIds: [before.id, after.id],
      rejected: [
        { index: 1, id: invalid.id, reason: expect.stringContaining(Object.keys(overrides)[0]) },
      ],
    });
  });

  it("identifies a refused element that has no id by its index", async () => {
    const account = await api.createAccount();
    const { body } = await account.post("/reviews/batch", [null, "text"]).expect(200);
    expect(body.rejected).toMatchObject([
      { index: 0, id: null },
      { index: 1, id: null },
    ]);
  });

  it("stores locked kanji, unknown kanji, wrong clocks and SQL syntax unchanged", async () => {
    const account = await api.createAccount();
    const reviews = [
      { kanjiId: "鬱" },
      { kanjiId: "𩸽" },
      { kanjiId: "NULL" },
      { kanjiId: `"},\\'$id;--` },
      { at: "1969-12-31T23:59:59.000Z", day: "1969-12-31", order: -1_000 },
      { at: "1601-01-01T00:00:00.000Z", day: "1601-01-01" },
      { at: "2569-01-01T00:00:00.000Z", day: "2569-01-01", order: Number.MAX_SAFE_INTEGER },
    ].map(createTestReview);
    await account.post("/reviews/batch", reviews);
    expect((await downloadReviews(account)).reviews).toEqual(reviews);
  });

  it("stores unknown kinds and unknown fields unchanged", async () => {
    const account = await api.createAccount();
    const reviews = [
      { kind: "listening", voice: { pitches: [0, 1], name: null } },
      { kind: "NULL" },
      { kind: "word-recall", wordId: "休日", timeZone: "Asia/Tokyo" },
      { note: `\0 \uD800 "{},\\ $1`, toPostgres: 1, sequence: 0, extraFields: 0 },
    ].map(createTestReview);
    await account.post("/reviews/batch", reviews).expect(200);
    expect((await downloadReviews(account)).reviews).toEqual(reviews);
  });

  it("refuses only a review whose extra fields are over the size limit", async () => {
    const account = await api.createAccount();
    const note = "x".repeat(MAX_EXTRA_FIELD_BYTES - '{"note":""}'.length);
    const reviews = [{ note }, { note: `${note}x` }].map(createTestReview);
    const { body } = await account.post("/reviews/batch", reviews).expect(200);
    expect(body.rejected).toMatchObject([{ index: 1, reason: expect.stringContaining("bytes") }]);
  });

  it("refuses a batch of more than 200", async () => {
    const account = await api.createAccount();
    await account.post("/reviews/batch", createTestReviews(201)).expect(400);
  });

  it("splits a long download into pages", async () => {
    const account = await api.createAccount();
    await runInParallel(11, () => account.post("/reviews/batch", createTestReviews(200)));
    const { body: firstPage } = await account.get("/reviews");
    expect([firstPage.reviews.length, firstPage.hasMore]).toEqual([REVIEW_PAGE_SIZE, true]);
    expect((await downloadReviews(account, firstPage.cursor)).reviews).toHaveLength(200);
  });

  it("answers a cursor beyond its own, as after a restore, with its own cursor", async () => {
    const account = await api.createAccount();
    await account.post("/reviews/batch", createTestReviews(2));
    expect(await downloadReviews(account, 50)).toMatchObject({
      reviews: [],
      cursor: 2,
      digest: { count: 2 },
    });
  });

  it.each(["-1", "abc", "1.5", "1e30"])("refuses the cursor %s", async (after) => {
    await (await api.createAccount()).get(`/reviews?after=${after}`).expect(400);
  });

  it("shows a reader every review once while four writers upload overlapping batches", async () => {
    const account = await api.createAccount();
    const sharedBatches = Array.from({ length: 15 }, () => createTestReviews(5));
    let isUploading = true;
    const uploads = runInParallel(4, async () => {
      for (const shared of sharedBatches) {
        await account.post("/reviews/batch", [...createTestReviews(10), ...shared]).expect(200);
      }
    }).finally(() => (isUploading = false));

    const ids: string[] = [];
    let cursor = 0;
    async function readNewReviews() {
      const page = await downloadReviews(account, cursor);
      ids.push(...getIds(page.reviews));
      cursor = page.cursor;
      expect(page.digest).toEqual(addToDigest(EMPTY_DIGEST, ids));
    }
    while (isUploading) await readNewReviews();
    await uploads;
    await readNewReviews();
    expect(ids).toHaveLength(15 * (4 * 10 + 5));
  });
});

describeOnPostgres("the review count limit", (api) => {
  it("acknowledges and stores nothing once it is reached", async () => {
    const account = await api.createAccount();
    await api.database.query(`UPDATE sync_heads SET count = ${MAX_REVIEW_COUNT - 1}`);
    await account.post("/reviews/batch", createTestReviews(1)).expect(200);
    await account.post("/reviews/batch", createTestReviews(1)).expect(413);
    expect((await downloadReviews(account)).reviews).toHaveLength(1);
  });
});

describeOnPostgres("a missing sync head", (api) => {
  async function createAccountWithoutHead() {
    const account = await api.createAccount();
    const reviews = createTestReviews(3);
    await account.post("/reviews/batch", reviews);
    await api.database.query("DELETE FROM sync_heads");
    return { account, reviews };
  }

  it("is rebuilt by a download", async () => {
    const { account, reviews } = await createAccountWithoutHead();
    const digest = addToDigest(EMPTY_DIGEST, getIds(reviews));
    expect(await downloadReviews(account)).toMatchObject({ reviews, cursor: 3, digest });
  });

  it("is rebuilt once by parallel uploads", async () => {
    const { account } = await createAccountWithoutHead();
    await runInParallel(4, () => account.post("/reviews/batch", createTestReviews(2)).expect(200));
    const { reviews, digest } = await downloadReviews(account);
    expect(reviews).toHaveLength(11);
    expect(digest).toEqual(addToDigest(EMPTY_DIGEST, getIds(reviews)));
  });
});
