import {
  applyReviews,
  createEmptyProgress,
  createReview,
  getCatalogueIndex,
  MAX_REVIEW_BATCH_SIZE,
  MS_PER_DAY,
  type Account,
  type Review,
  type ReviewKind,
  type ReviewResult,
} from "@sumizora/core";
import { randomUUID } from "node:crypto";

import { API_URL } from "./environment.ts";

export interface TestAccount extends Account {
  password: string;
  token: string;
}

/** POSTs `body` as JSON, or GETs when there is none. Throws unless the status is 2xx. */
export async function callApi(path: string, token?: string, body?: unknown) {
  const response = await fetch(API_URL + path, {
    method: body === undefined ? "GET" : "POST",
    headers: { "content-type": "application/json", authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${path} returned ${response.status}: ${text}`);
  return text === "" ? undefined : JSON.parse(text);
}

export async function createAccount(): Promise<TestAccount> {
  const { user, password, token } = await callApi("/dev/accounts", undefined, {});
  return { ...user, password, token };
}

export async function grantSubscription(account: TestAccount) {
  await callApi("/dev/entitlement", account.token, { plan: "yearly" });
}

export async function uploadReviews(account: TestAccount, reviews: readonly Review[]) {
  for (let start = 0; start < reviews.length; start += MAX_REVIEW_BATCH_SIZE) {
    await callApi(
      "/reviews/batch",
      account.token,
      reviews.slice(start, start + MAX_REVIEW_BATCH_SIZE),
    );
  }
}

export async function downloadReviews(account: TestAccount, cursor = 0): Promise<Review[]> {
  const page = await callApi(`/reviews?after=${cursor}`, account.token);
  if (!page.hasMore) return page.reviews;
  return [...page.reviews, ...(await downloadReviews(account, page.cursor))];
}

interface PastAnswer {
  kanjiId: string;
  kind: ReviewKind;
  result?: ReviewResult;
  daysAgo?: number;
}

/** Uploads `answers`, oldest first, as the account's history. Browser tests run in UTC. */
export async function seedHistory(
  account: TestAccount,
  answers: readonly PastAnswer[],
  today = Date.now(),
) {
  const sessionId = randomUUID();
  let progress = createEmptyProgress();
  const reviews = answers.map(({ kanjiId, kind, result = "pass", daysAgo = 0 }) => {
    const now = Math.round(today - daysAgo * MS_PER_DAY);
    const input = { kanjiId, kind, result, durationMs: 9000, sessionId };
    const review = createReview({ ...input, id: randomUUID(), now, timeZone: "UTC" }, progress);
    progress = applyReviews(progress, [review]) ?? progress;
    return review;
  });
  await uploadReviews(account, reviews);
}

/** Returns a lesson for each of the first `count` items of the path. */
export function listPathLessons(count: number, daysAgo = 0): PastAnswer[] {
  const items = getCatalogueIndex().items.slice(0, count);
  return items.map(({ id }) => ({ kanjiId: id, kind: "lesson", daysAgo }));
}
