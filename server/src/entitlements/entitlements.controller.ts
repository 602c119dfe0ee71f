import { Controller, Get } from "@nestjs/common";
import { entitlementSchema } from "@sumizora/core";

import { UserId } from "../auth/auth.decorators.ts";
import { Operation } from "../http/operation.decorator.ts";
import { EntitlementsService } from "./entitlements.service.ts";

@Controller("entitlement")
export class EntitlementsController {
  constructor(private readonly entitlementsService: EntitlementsService) {}

  @Get()
  @Operation({ summary: "Read the subscription's state", response: entitlementSchema })
  getEntitlement(@UserId() userId: string) {
    return this.entitlementsService.getEntitlement(userId);
  }
}
