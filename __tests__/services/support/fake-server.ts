import {
  addToDigest,
  COLLECTION_NAMES,
  EMPTY_DIGEST,
  getCollectionDigest,
  HTTP_STATUS_BY_ERROR_CODE,
  isLaterEdit,
  mergeSettingEdits,
  reviewBatchRequestSchema,
  type ApiErrorCode,
} from "@sumizora/core";

import { START_TIME } from "./fake-clock";

const START_DATE = new Date(START_TIME).toISOString();

export function createErrorResponse(code: ApiErrorCode, details = {}) {
  return { status: HTTP_STATUS_BY_ERROR_CODE[code], body: { code, message: code, ...details } };
}

/**
 * A synchronous model of the API, fast enough for thousands of simulated histories. The browser
 * tests run the same client code against the real server.
 */
export function createFakeServer({ pageSize = 500 } = {}) {
  const accountsByEmail = new Map();
  const accountsByToken = new Map();
  const refusedKanjiIds = new Set<string>();
  let tokenCount = 0;

  function getAccount(email: string) {
    if (!accountsByEmail.has(email)) {
      const id = `0000000${accountsByEmail.size}-0000-4000-8000-000000000000`;
      accountsByEmail.set(email, {
        user: { id, email, createdAt: START_DATE },
        isDeleted: false,
        reviews: [],
        editLogs: Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []])),
        settings: {},
        entitlement: { status: "none", plan: null, currentPeriodEnd: null, checkedAt: START_DATE },
      });
    }
    return accountsByEmail.get(email);
  }

  function signIn({ email }) {
    const token = `token-${++tokenCount}`;
    accountsByToken.set(token, getAccount(email));
    return { token, user: getAccount(email).user };
  }

  function insertReviews(account, body) {
    const response = { acceptedIds: [], rejected: [] };
    const storedIds = new Set(account.reviews.map(({ id }) => id));
    for (const [index, review] of reviewBatchRequestSchema.parse(body).entries()) {
      if (refusedKanjiIds.has(review.kanjiId)) {
        response.rejected.push({ index, id: review.id, reason: "kanjiId: refused" });
        continue;
      }
      if (!storedIds.has(review.id)) account.reviews.push(review);
      storedIds.add(review.id);
      response.acceptedIds.push(review.id);
    }
    return response;
  }

  function readReviewPage({ reviews }, after: number) {
    const cursor = Math.min(reviews.length, after + pageSize);
    const ids = reviews.map(({ id }) => id);
    const digest = addToDigest(EMPTY_DIGEST, ids);
    return { reviews: reviews.slice(after, cursor), cursor, hasMore: cursor < ids.length, digest };
  }

  function findCurrentEdit(editLog, key: string) {
    return editLog.findLast((edit) => edit.key === key);
  }

  function mergeEdits(editLog, edits) {
    for (const edit of edits) {
      if (isLaterEdit(edit, findCurrentEdit(editLog, edit.key))) editLog.push(edit);
    }
    return { rejectedKeys: [] };
  }

  function readEditPage(editLog, after: number) {
    const isCurrent = (edit) => edit === findCurrentEdit(editLog, edit.key);
    const cursor = Math.min(editLog.length, after + pageSize);
    return {
      edits: editLog.slice(after, cursor).filter(isCurrent),
      cursor,
      hasMore: cursor < editLog.length,
      digest: getCollectionDigest(editLog.filter(isCurrent)),
    };
  }

  function handleRequest({ path, token, body }) {
    const [route, after] = path.split("?after=");
    if (route === "/auth/signin") return { status: 200, body: signIn(body) };

    if (route === "/auth/reset") return { status: 202, body: { expiresInSeconds: 600 } };
    const account = accountsByToken.get(token);
    if (!account) return createErrorResponse("unauthorized");
    if (account.isDeleted) return createErrorResponse("account_deleted");

    const name = route.split("/")[2];
    const handlers = {
      "/auth/signout": () => void accountsByToken.delete(token),
      "/account/delete": () => void (account.isDeleted = true),
      "/entitlement": () => account.entitlement,
      "/reviews": () => readReviewPage(account, Number(after)),
      "/reviews/batch": () => insertReviews(account, body),
      "/settings": () => (account.settings = mergeSettingEdits(account.settings, body)),
      [`/collections/${name}`]: () => readEditPage(account.editLogs[name], Number(after)),
      [`/collections/${name}/batch`]: () => mergeEdits(account.editLogs[name], body),
    };
    const responseBody = handlers[route]();
    return { status: responseBody ? 200 : 204, body: responseBody };
  }

  return { getAccount, handleRequest, insertReviews, accountsByToken, refusedKanjiIds };
}
