import assert from "node:assert";

import { Injectable } from "@nestjs/common";
import { Op, QueryTypes } from "sequelize";
import { Sequelize } from "sequelize-typescript";

import { RateLimitModel } from "./rate-limit.model.ts";
import type { CounterKey, RateLimitCounter, RateLimitStore } from "./rate-limit.store.ts";

const INCREMENT_COUNTER_SQL = `
  INSERT INTO rate_limits AS stored (subject_hash, rule_hash, hit_count, expires_at)
  VALUES ($subjectHash, $ruleHash, 1, $expiresAt)
  ON CONFLICT (subject_hash, rule_hash) DO UPDATE SET
    hit_count = CASE WHEN stored.expires_at > $now THEN stored.hit_count + 1 ELSE 1 END,
    expires_at = CASE WHEN stored.expires_at > $now THEN stored.expires_at ELSE $expiresAt END
  RETURNING hit_count AS "hitCount", expires_at AS "expiresAt"`;

@Injectable()
export class SequelizeRateLimitStore implements RateLimitStore {
  constructor(private readonly sequelize: Sequelize) {}

  async incrementCounter(key: CounterKey, now: Date, expiresAt: Date): Promise<RateLimitCounter> {
    const [counter] = await this.sequelize.query<RateLimitCounter>(INCREMENT_COUNTER_SQL, {
      bind: { ...key, now, expiresAt },
      type: QueryTypes.SELECT,
    });
    assert(counter, "An upsert returns one row");
    return { ...key, ...counter };
  }

  async decrementCounter({ subjectHash, ruleHash, expiresAt }: RateLimitCounter): Promise<void> {
    await RateLimitModel.decrement("hitCount", { where: { subjectHash, ruleHash, expiresAt } });
  }

  async deleteCounters(key: { subjectHash: string; ruleHash?: string }): Promise<void> {
    await RateLimitModel.destroy({ where: key });
  }

  async deleteExpired(now: Date): Promise<void> {
    await RateLimitModel.destroy({ where: { expiresAt: { [Op.lte]: now } } });
  }
}
