import { Injectable, type OnApplicationBootstrap } from "@nestjs/common";
import { Cron, CronExpression } from "@nestjs/schedule";

import { AccountStore } from "../accounts/account.store.ts";
import { CodeStore } from "../auth/codes/code.store.ts";
import { TokenStore } from "../auth/tokens/token.store.ts";
import { RateLimitStore } from "../rate-limits/rate-limit.store.ts";

/** Deletes expired records. It is idempotent, so every instance runs it without coordination. */
@Injectable()
export class PurgeJob implements OnApplicationBootstrap {
  constructor(
    private readonly accountStore: AccountStore,
    private readonly codeStore: CodeStore,
    private readonly tokenStore: TokenStore,
    private readonly rateLimitStore: RateLimitStore,
  ) {}

  /** Covers hosts that stop an idle instance before the next scheduled run. */
  onApplicationBootstrap(): Promise<void> {
    return this.purgeExpiredRecords();
  }

  @Cron(CronExpression.EVERY_HOUR, { name: "purge", waitForCompletion: true })
  async purgeExpiredRecords(): Promise<void> {
    const now = new Date();
    await this.accountStore.deleteExpiredRequests(now);
    await this.codeStore.deleteExpired(now);
    await this.tokenStore.deleteExpired(now);
    await this.rateLimitStore.deleteExpired(now);
  }
}
