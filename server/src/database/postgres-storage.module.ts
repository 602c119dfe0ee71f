import { type DynamicModule, Module, type OnModuleInit } from "@nestjs/common";
import { SequelizeModule } from "@nestjs/sequelize";
import type { ConnectionError } from "sequelize";
import { Sequelize } from "sequelize-typescript";

import { AccountStore } from "../accounts/account.store.ts";
import { DeletionRequestModel } from "../accounts/deletion-request.model.ts";
import { SequelizeAccountStore } from "../accounts/sequelize-account.store.ts";
import { UserModel } from "../accounts/user.model.ts";
import { CodeModel } from "../auth/codes/code.model.ts";
import { CodeStore } from "../auth/codes/code.store.ts";
import { SequelizeCodeStore } from "../auth/codes/sequelize-code.store.ts";
import { RevokedTokenModel } from "../auth/tokens/revoked-token.model.ts";
import { SequelizeTokenStore } from "../auth/tokens/sequelize-token.store.ts";
import { TokenModel } from "../auth/tokens/token.model.ts";
import { TokenStore } from "../auth/tokens/token.store.ts";
import { CollectionEditModel } from "../collections/collection-edit.model.ts";
import { CollectionStore } from "../collections/collection.store.ts";
import { SequelizeCollectionStore } from "../collections/sequelize-collection.store.ts";
import { EntitlementModel } from "../entitlements/entitlement.model.ts";
import { EntitlementStore } from "../entitlements/entitlement.store.ts";
import { SequelizeEntitlementStore } from "../entitlements/sequelize-entitlement.store.ts";
import { HealthStore } from "../health/health.store.ts";
import { SequelizeHealthStore } from "../health/sequelize-health.store.ts";
import { RateLimitModel } from "../rate-limits/rate-limit.model.ts";
import { RateLimitStore } from "../rate-limits/rate-limit.store.ts";
import { SequelizeRateLimitStore } from "../rate-limits/sequelize-rate-limit.store.ts";
import { ReviewModel } from "../reviews/review.model.ts";
import { ReviewStore } from "../reviews/review.store.ts";
import { SequelizeReviewStore } from "../reviews/sequelize-review.store.ts";
import { SequelizeSettingsStore } from "../settings/sequelize-settings.store.ts";
import { SettingsStore } from "../settings/settings.store.ts";
import { SyncHeadModel } from "../sync/sync-head.model.ts";
import { POSTGRES_CONNECT_TIMEOUT_MS, createConnectionError } from "./connection-error.ts";
import { migrateDatabase } from "./migrate.ts";
import { createSocketWithTimeout, setSessionTimeouts } from "./timeouts.ts";

const MODELS = [
  CodeModel,
  CollectionEditModel,
  DeletionRequestModel,
  EntitlementModel,
  RateLimitModel,
  ReviewModel,
  RevokedTokenModel,
  SyncHeadModel,
  TokenModel,
  UserModel,
];

const STORE_PROVIDERS = [
  { provide: AccountStore, useClass: SequelizeAccountStore },
  { provide: CodeStore, useClass: SequelizeCodeStore },
  { provide: CollectionStore, useClass: SequelizeCollectionStore },
  { provide: EntitlementStore, useClass: SequelizeEntitlementStore },
  { provide: HealthStore, useClass: SequelizeHealthStore },
  { provide: RateLimitStore, useClass: SequelizeRateLimitStore },
  { provide: ReviewStore, useClass: SequelizeReviewStore },
  { provide: SettingsStore, useClass: SequelizeSettingsStore },
  { provide: TokenStore, useClass: SequelizeTokenStore },
];

@Module({ providers: STORE_PROVIDERS, exports: STORE_PROVIDERS })
export class PostgresStorageModule implements OnModuleInit {
  static forRoot(databaseUrl: string): DynamicModule {
    const sequelizeModule = SequelizeModule.forRoot({
      uri: databaseUrl,
      models: MODELS,
      define: { underscored: true, timestamps: false },
      pool: { max: 10, acquire: 15_000 },
      dialectOptions: {
        connectionTimeoutMillis: POSTGRES_CONNECT_TIMEOUT_MS,
        stream: createSocketWithTimeout,
        keepAlive: true,
      },
      hooks: { afterConnect: setSessionTimeouts },
      // Logged statements would hold email addresses.
      logging: false,
    });
    return { module: PostgresStorageModule, global: true, imports: [sequelizeModule] };
  }

  constructor(private readonly sequelize: Sequelize) {}

  async onModuleInit(): Promise<void> {
    await this.sequelize.authenticate().catch((error: ConnectionError) => {
      throw createConnectionError(error.parent ?? error);
    });
    await migrateDatabase(this.sequelize);
  }
}
