import { type DynamicModule, Module } from "@nestjs/common";
import { AccountStore } from "@sumizora/server/accounts/account.store.ts";
import { CodeStore } from "@sumizora/server/auth/codes/code.store.ts";
import { TokenStore } from "@sumizora/server/auth/tokens/token.store.ts";
import { CollectionStore } from "@sumizora/server/collections/collection.store.ts";
import { EntitlementStore } from "@sumizora/server/entitlements/entitlement.store.ts";
import { HealthStore } from "@sumizora/server/health/health.store.ts";
import { RateLimitStore } from "@sumizora/server/rate-limits/rate-limit.store.ts";
import { ReviewStore } from "@sumizora/server/reviews/review.store.ts";
import { SettingsStore } from "@sumizora/server/settings/settings.store.ts";

import { MemoryAccountStore } from "./memory-account.store.ts";
import { MemoryCodeStore } from "./memory-code.store.ts";
import { MemoryCollectionStore } from "./memory-collection.store.ts";
import { MemoryDatabase } from "./memory-database.ts";
import { MemoryEntitlementStore } from "./memory-entitlement.store.ts";
import { MemoryRateLimitStore } from "./memory-rate-limit.store.ts";
import { MemoryReviewStore } from "./memory-review.store.ts";
import { MemorySettingsStore } from "./memory-settings.store.ts";
import { MemoryTokenStore } from "./memory-token.store.ts";

const memoryHealthStore: HealthStore = { checkConnection: () => Promise.resolve() };

const STORE_PROVIDERS = [
  { provide: AccountStore, useClass: MemoryAccountStore },
  { provide: CodeStore, useClass: MemoryCodeStore },
  { provide: CollectionStore, useClass: MemoryCollectionStore },
  { provide: EntitlementStore, useClass: MemoryEntitlementStore },
  { provide: HealthStore, useValue: memoryHealthStore },
  { provide: RateLimitStore, useClass: MemoryRateLimitStore },
  { provide: ReviewStore, useClass: MemoryReviewStore },
  { provide: SettingsStore, useClass: MemorySettingsStore },
  { provide: TokenStore, useClass: MemoryTokenStore },
];

@Module({ providers: STORE_PROVIDERS, exports: STORE_PROVIDERS })
export class MemoryStorageModule {
  static forRoot(filePath?: string): DynamicModule {
    const databaseProvider = { provide: MemoryDatabase, useValue: new MemoryDatabase(filePath) };
    return { module: MemoryStorageModule, global: true, providers: [databaseProvider] };
  }
}
