import { Injectable } from "@nestjs/common";
import {
  addToDigest,
  CHECKSUM_MODULUS,
  EMPTY_DIGEST,
  getExtraFields,
  hashId,
  type Review,
} from "@sumizora/core";
import { QueryTypes } from "sequelize";
import { Sequelize } from "sequelize-typescript";

import { createRangeQuery } from "../sync/range-query.ts";
import { findSyncHead, withSyncHead } from "../sync/sync-head.model.ts";
import {
  FULL_RANGE,
  type Sequenced,
  type SequenceRange,
  type SyncHead,
} from "../sync/sync-store.ts";
import { ReviewModel } from "./review.model.ts";
import { MAX_REVIEW_COUNT, type ReviewStore } from "./review.store.ts";

// One statement, so one transaction and one round trip. The head's row lock is held until the
// commit, which makes sequence order equal commit order: a download never skips a slower writer.
const APPEND_REVIEWS_SQL = `
  WITH head AS (
    SELECT cursor, count < ${MAX_REVIEW_COUNT} AS has_capacity FROM sync_heads
    WHERE user_id = $userId AND collection = 'reviews' FOR UPDATE
  ), batch AS (
    SELECT head.cursor + position AS sequence, upload.*
    FROM head, json_to_recordset($rows) AS upload (
      position int, id uuid, id_hash bigint, kanji_id text, kind text, result text, duration_ms int,
      xp int, at timestamptz, day date, "order" bigint, session_id uuid, extra_fields text
    )
    WHERE head.has_capacity
  ), inserted AS (
    INSERT INTO reviews (
      user_id, sequence,
      id, kanji_id, kind, result, duration_ms, xp, at, day, "order", session_id, extra_fields
    )
    SELECT $userId, sequence,
      id, kanji_id, kind, result, duration_ms, xp, at, day, "order", session_id, extra_fields::json
    FROM batch
    ON CONFLICT (user_id, id) DO NOTHING
    RETURNING sequence
  ), added AS (
    SELECT max(sequence) AS cursor, count(*) AS count, sum(id_hash) AS checksum
    FROM inserted JOIN batch USING (sequence)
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
    return this.withHead(userId, async () => {
      const [head] = await this.sequelize.query<{ hasCapacity: boolean }>(APPEND_REVIEWS_SQL, {
        bind: { userId, rows: JSON.stringify(reviews.map(toUploadRow)) },
        type: QueryTypes.SELECT,
      });
      return head?.hasCapacity;
    });
  }

  getHead(userId: string): Promise<SyncHead> {
    return this.withHead(userId, () => findSyncHead({ userId, collection: "reviews" }));
  }

  async listRows(userId: string, range: SequenceRange): Promise<Sequenced<Review>[]> {
    const records = await ReviewModel.findAll(createRangeQuery({ userId }, range));
    return records.map((record) => ({ sequence: Number(record.sequence), row: toReview(record) }));
  }

  private withHead<Result>(userId: string, runOperation: () => Promise<Result | undefined>) {
    return withSyncHead(
      { userId, collection: "reviews" },
      { runOperation, computeHead: () => computeHead(userId) },
    );
  }
}

async function computeHead(userId: string): Promise<SyncHead> {
  const records = await ReviewModel.findAll({
    ...createRangeQuery({ userId }, FULL_RANGE),
    attributes: ["id", "sequence"],
  });
  const ids = records.map(({ id }) => id);
  return { cursor: Number(records.at(-1)?.sequence ?? 0), ...addToDigest(EMPTY_DIGEST, ids) };
}

function toUploadRow(review: Review, index: number) {
  return {
    position: index + 1,
    id: review.id,
    id_hash: hashId(review.id),
    kanji_id: review.kanjiId,
    kind: review.kind,
    result: review.result,
    duration_ms: review.durationMs,
    xp: review.xp,
    at: review.at,
    day: review.day,
    order: review.order,
    session_id: review.sessionId,
    // As text, because json_to_recordset refuses NUL and unpaired surrogates in a nested value.
    extra_fields: JSON.stringify(getExtraFields(review)),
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
    ...record.extraFields,
  };
}
