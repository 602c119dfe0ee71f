import { z } from "zod";

export const planIdSchema = z.enum(["monthly", "yearly"]);

export const entitlementSchema = z.object({
  status: z.enum(["none", "active", "past_due", "canceled"]),
  plan: planIdSchema.nullable(),
  currentPeriodEnd: z.iso.datetime().nullable(),
  checkedAt: z.iso.datetime(),
});

export type PlanId = z.infer<typeof planIdSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
