import { type DynamicModule, Module, type Type } from "@nestjs/common";

import { AccountsModule } from "./accounts/accounts.module.ts";
import { AuthModule } from "./auth/auth.module.ts";
import { CollectionsModule } from "./collections/collections.module.ts";
import { SERVER_CONFIG, type ServerConfig } from "./config/server-config.ts";
import { EntitlementsModule } from "./entitlements/entitlements.module.ts";
import { HealthModule } from "./health/health.module.ts";
import { ShutdownDeadline } from "./http/shutdown-deadline.ts";
import { Mailer } from "./mail/mailer.ts";
import { PurgeModule } from "./purge/purge.module.ts";
import { ReviewsModule } from "./reviews/reviews.module.ts";
import { SettingsModule } from "./settings/settings.module.ts";
import { WebModule } from "./web/web.module.ts";

/** The dependencies that an entry point injects. */
export interface AppDependencies {
  config: ServerConfig;
  mailer: Mailer;
  /** A global module that provides every store. */
  storageModule: DynamicModule;
  extraModules?: Type[];
}

@Module({})
export class AppModule {
  static forRoot(dependencies: AppDependencies): DynamicModule {
    const { config, mailer, storageModule, extraModules = [] } = dependencies;
    return {
      module: AppModule,
      global: true,
      imports: [
        storageModule,
        AuthModule,
        AccountsModule,
        ReviewsModule,
        SettingsModule,
        CollectionsModule,
        EntitlementsModule,
        HealthModule,
        PurgeModule,
        ...extraModules,
        // Last, because its wildcard route matches every GET.
        WebModule,
      ],
      providers: [
        { provide: SERVER_CONFIG, useValue: config },
        { provide: Mailer, useValue: mailer },
        ShutdownDeadline,
      ],
      exports: [SERVER_CONFIG, Mailer],
    };
  }
}
