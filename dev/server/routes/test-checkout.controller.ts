import { Body, Controller, Post } from "@nestjs/common";
import { entitlementSchema, planIdSchema } from "@sumizora/core";
import { UserId } from "@sumizora/server/auth/auth.decorators.ts";
import { EntitlementsService } from "@sumizora/server/entitlements/entitlements.service.ts";
import { Operation } from "@sumizora/server/http/operation.decorator.ts";
import { addDays } from "@sumizora/server/time.ts";
import { z } from "zod";

const PERIOD_DAYS = 30;

const grantRequestSchema = z.object({
  plan: planIdSchema,
  status: entitlementSchema.shape.status.exclude(["none"]).default("active"),
  currentPeriodEnd: z.iso.datetime().default(() => addDays(new Date(), PERIOD_DAYS).toISOString()),
});

type GrantRequest = z.infer<typeof grantRequestSchema>;

@Controller("dev/entitlement")
export class TestCheckoutController {
  constructor(private readonly entitlementsService: EntitlementsService) {}

  @Post()
  @Operation({ summary: "Grant this account a subscription", response: entitlementSchema })
  async grantEntitlement(
    @UserId() userId: string,
    @Body({ schema: grantRequestSchema }) request: GrantRequest,
  ) {
    const currentPeriodEnd = new Date(request.currentPeriodEnd);
    await this.entitlementsService.setEntitlement(userId, { ...request, currentPeriodEnd });
    return this.entitlementsService.getEntitlement(userId);
  }

  @Post("cancel")
  @Operation({ summary: "Cancel this account's subscription", response: entitlementSchema })
  async cancelEntitlement(@UserId() userId: string) {
    await this.entitlementsService.cancelEntitlement(userId);
    return this.entitlementsService.getEntitlement(userId);
  }
}
