import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";
import { deserialize, serialize } from "node:v8";

import type { OnApplicationShutdown } from "@nestjs/common";
import type { CollectionEdit, CollectionName, Review, SettingEdits } from "@sumizora/core";
import {
  AccountNotFoundError,
  type DeletionRequest,
  type StoredAccount,
} from "@sumizora/server/accounts/account.store.ts";
import type { StoredCode } from "@sumizora/server/auth/codes/code.store.ts";
import type { StoredToken } from "@sumizora/server/auth/tokens/token.store.ts";
import { OperatorError } from "@sumizora/server/config/operator-error.ts";
import type { StoredEntitlement } from "@sumizora/server/entitlements/entitlement.store.ts";
import type { RateLimitCounter } from "@sumizora/server/rate-limits/rate-limit.store.ts";

import type { MemoryCollection } from "./memory-collection.ts";

const SAVE_DELAY_MS = 250;

/** Each collection is created at its first use. */
type UserCollections = Partial<Record<CollectionName, MemoryCollection<CollectionEdit>>>;

export interface UserRecord extends UserCollections {
  account: StoredAccount;
  settings: SettingEdits;
  entitlement: StoredEntitlement | null;
  reviews: MemoryCollection<Review>;
}

function createEmptyTables() {
  return {
    users: new Map<string, UserRecord>(),
    tokens: new Map<string, StoredToken>(),
    revokedTokens: new Map<string, StoredToken>(),
    codes: new Map<string, StoredCode>(),
    rateLimits: new Map<string, RateLimitCounter>(),
    deletionRequests: new Map<string, DeletionRequest>(),
  };
}

type Tables = ReturnType<typeof createEmptyTables>;

function readTables(filePath: string): Tables {
  try {
    return { ...createEmptyTables(), ...deserialize(readFileSync(filePath)) };
  } catch {
    throw new OperatorError(`Cannot read DEV_DATA_FILE. Delete ${filePath} to start afresh.`);
  }
}

/** The state behind the in-memory stores. Their methods are atomic because none of them awaits. */
export class MemoryDatabase implements OnApplicationShutdown {
  readonly tables: Tables;
  private saveTimer?: NodeJS.Timeout;

  /** Without `filePath`, nothing is persisted. */
  constructor(private readonly filePath?: string) {
    this.tables = filePath && existsSync(filePath) ? readTables(filePath) : createEmptyTables();
  }

  getUser(userId: string): UserRecord {
    const user = this.tables.users.get(userId);
    if (!user) throw new AccountNotFoundError();
    return user;
  }

  /** Coalesces writes, because each one rewrites the whole file. */
  scheduleSave(): void {
    this.saveTimer ??= setTimeout(() => this.saveNow(), SAVE_DELAY_MS);
  }

  saveNow(): void {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    if (!this.filePath) return;
    mkdirSync(path.dirname(this.filePath), { recursive: true });
    writeFileSync(`${this.filePath}.tmp`, serialize(this.tables));
    renameSync(`${this.filePath}.tmp`, this.filePath);
  }

  onApplicationShutdown(): void {
    this.saveNow();
  }
}

/** Returns the deleted rows. */
export function deleteRows<Row>(table: Map<string, Row>, isMatch: (row: Row) => boolean): Row[] {
  const entries = [...table].filter(([, row]) => isMatch(row));
  for (const [key] of entries) table.delete(key);
  return entries.map(([, row]) => row);
}

export function deleteExpiredRows(table: Map<string, { expiresAt: Date }>, now: Date): void {
  deleteRows(table, (row) => row.expiresAt <= now);
}
