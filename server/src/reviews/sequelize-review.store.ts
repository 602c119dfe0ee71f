import { Injectable } from "@nestjs/common";
import { CHECKSUM_MODULUS, hashId, type Review } from "@sumizora/core";
import { QueryTypes } from "sequelize";
import { Sequelize } from "sequelize-typescript";

import { AccountNotFoundError } from "../accounts/account.store.ts";
import { createRangeQuery } from "../sync/range-query.ts";
import { readSyncHead } from "../sync/sync-head.model.ts";
import type { Sequenced, SequenceRange, SyncHead } from "../sync/sync-store.ts";
import { ReviewModel } from "./review.model.ts";
import { MAX_REVIEW_COUNT, type ReviewStore } from "./review.store.ts";

// One statement, so one transaction and one round trip. The head's row lock is held until the
// commit, which makes sequence order equal commit order: a download never skips a slower writer.
const APPEND_REVIEWS_SQL = `
  WITH head AS (
    SELECT cursor, count < ${MAX_REVIEW_COUNT} AS has_capacity FROM sync_heads
    WHERE user_id = $userId AND collection = 'reviews' FOR UPDATE
  ), inserted AS (
    INSERT INTO reviews (
      user_id, sequence, id, kanji_id, kind, result, duration_ms, xp, at, day, "order", session_id
    )
    SELECT $userId, head.cursor + position,
      id, kanji_id, kind, result, duration_ms, xp, at, day, "order", session_id
    FROM head, unnest(
      $id::uuid[], $kanjiId::text[], $kind::text[], $result::text[], $durationMs::int[],
      $xp::int[], $at::timestamptz[], $day::date[], $order::bigint[], $sessionId::uuid[]
    ) WITH ORDINALITY AS batch (
      id, kanji_id, kind, result, duration_ms, xp, at, day, "order", session_id, position
    )
    WHERE head.has_capacity
    ON CONFLICT (user_id, id) DO NOTHING
    RETURNING sequence
  ), added AS (
    SELECT max(sequence) AS cursor, count(*) AS count,
      sum(($idHash::bigint[])[sequence - head.cursor]) AS checksum
    FROM inserted, head
  ), advanced AS (
    UPDATE sync_heads SET
      cursor = added.cursor,
      count = sync_heads.count + added.count,
      checksum = (sync_heads.checksum + added.checksum) % ${CHECKSUM_MODULUS}
    FROM added WHERE user_id = $userId AND collection = 'reviews' AND added.count > 0
  )
  SELECT has_capacity AS "hasCapacity" FROM head`;

@Injectable()
export class SequelizeReviewStore implements ReviewStore {
  constructor(private readonly sequelize: Sequelize) {}

  async appendReviews(userId: string, reviews: Review[]): Promise<boolean> {
    const [head] = await this.sequelize.query<{ hasCapacity: boolean }>(APPEND_REVIEWS_SQL, {
      bind: { userId, ...toColumnArrays(reviews) },
      type: QueryTypes.SELECT,
    });
    if (!head) throw new AccountNotFoundError();
    return head.hasCapacity;
  }

  getHead(userId: string): Promise<SyncHead> {
    return readSyncHead({ userId, collection: "reviews" });
  }

  async listRows(userId: string, range: SequenceRange): Promise<Sequenced<Review>[]> {
    const records = await ReviewModel.findAll(createRangeQuery(userId, range));
    return records.map((record) => ({ sequence: Number(record.sequence), row: toReview(record) }));
  }
}

function toColumnArrays(reviews: Review[]): Record<keyof Review | "idHash", string | string[]> {
  // pg escapes every element of an array, a sixth of an upload's CPU time. The schema allows no
  // special character outside kanjiId, so the other columns are bound as ready-made literals.
  const toLiteral = (getValue: (review: Review) => string | number) =>
    `{${reviews.map(getValue).join()}}`;
  return {
    kanjiId: reviews.map((review) => review.kanjiId),
    id: toLiteral((review) => review.id),
    idHash: toLiteral((review) => hashId(review.id)),
    kind: toLiteral((review) => review.kind),
    result: toLiteral((review) => review.result),
    durationMs: toLiteral((review) => review.durationMs),
    xp: toLiteral((review) => review.xp),
    at: toLiteral((review) => review.at),
    day: toLiteral((review) => review.day),
    order: toLiteral((review) => review.order),
    sessionId: toLiteral((review) => review.sessionId ?? "NULL"),
  };
}

function toReview(record: ReviewModel): Review {
  return {
    id: record.id,
    kanjiId: record.kanjiId,
    kind: record.kind,
    result: record.result,
    durationMs: record.durationMs,
    xp: record.xp,
    at: record.at.toISOString(),
    day: record.day,
    order: Number(record.order),
    sessionId: record.sessionId,
  };
}
