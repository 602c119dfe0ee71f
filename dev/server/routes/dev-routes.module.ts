import { Module } from "@nestjs/common";
import { APP_INTERCEPTOR } from "@nestjs/core";
import { AuthModule } from "@sumizora/server/auth/auth.module.ts";
import { EntitlementsModule } from "@sumizora/server/entitlements/entitlements.module.ts";

import { FaultInterceptor } from "./fault.interceptor.ts";
import { FaultsController } from "./faults.controller.ts";
import { TestAccountsController } from "./test-accounts.controller.ts";
import { TestCheckoutController } from "./test-checkout.controller.ts";

@Module({
  imports: [AuthModule, EntitlementsModule],
  controllers: [FaultsController, TestAccountsController, TestCheckoutController],
  providers: [FaultInterceptor, { provide: APP_INTERCEPTOR, useExisting: FaultInterceptor }],
})
export class DevRoutesModule {}
