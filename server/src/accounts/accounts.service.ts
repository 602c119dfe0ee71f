import { randomUUID } from "node:crypto";

import { Injectable } from "@nestjs/common";

import { AuthService } from "../auth/auth.service.ts";
import { addDays } from "../time.ts";
import { AccountNotFoundError, AccountStore } from "./account.store.ts";

// One day under the 30-day retention limit, so that the hourly purge has 24 runs to meet it.
const DELETION_REQUEST_RETENTION_DAYS = 29;

@Injectable()
export class AccountsService {
  constructor(
    private readonly accountStore: AccountStore,
    private readonly authService: AuthService,
  ) {}

  async deleteAccount(userId: string): Promise<void> {
    const account = await this.accountStore.findById(userId);
    if (!account) throw new AccountNotFoundError();

    const now = new Date();
    await this.authService.deleteAddressRecords(account.email);
    await this.accountStore.deleteAccount(userId, {
      id: randomUUID(),
      requestedAt: now,
      expiresAt: addDays(now, DELETION_REQUEST_RETENTION_DAYS),
    });
  }
}
