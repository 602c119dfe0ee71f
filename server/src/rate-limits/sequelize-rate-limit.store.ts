import assert from "node:assert";

import { Injectable } from "@nestjs/common";
import { Op, QueryTypes } from "sequelize";
import { Sequelize } from "sequelize-typescript";

import { RateLimitModel } from "./rate-limit.model.ts";
import type { RateLimitCounter, RateLimitStore } from "./rate-limit.store.ts";

const INCREMENT_COUNTER_SQL = `
  INSERT INTO rate_limits AS stored (key, hit_count, expires_at)
  VALUES ($key, 1, $expiresAt)
  ON CONFLICT (key) DO UPDATE SET
    hit_count = CASE WHEN stored.expires_at > $now THEN stored.hit_count + 1 ELSE 1 END,
    expires_at = CASE WHEN stored.expires_at > $now THEN stored.expires_at ELSE $expiresAt END
  RETURNING hit_count AS "hitCount", expires_at AS "expiresAt"`;

@Injectable()
export class SequelizeRateLimitStore implements RateLimitStore {
  constructor(private readonly sequelize: Sequelize) {}

  async incrementCounter(key: string, now: Date, expiresAt: Date): Promise<RateLimitCounter> {
    const [counter] = await this.sequelize.query<RateLimitCounter>(INCREMENT_COUNTER_SQL, {
      bind: { key, now, expiresAt },
      type: QueryTypes.SELECT,
    });
    assert(counter, "An upsert returns one row");
    return counter;
  }

  async deleteCounters(keys: string[]): Promise<void> {
    await RateLimitModel.destroy({ where: { key: keys } });
  }

  async deleteExpired(now: Date): Promise<void> {
    await RateLimitModel.destroy({ where: { expiresAt: { [Op.lte]: now } } });
  }
}
