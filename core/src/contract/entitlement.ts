import { z } from "zod";

export const planIdSchema = z.enum(["monthly", "yearly"]);

export const entitlementSchema = z.object({
  status: z.enum(["none", "active", "past_due", "canceled"]),
  plan: planIdSchema.nullable(),
  currentPeriodEnd: z.iso.datetime().nullable(),
  /** The subscription will not renew. An entitlement that release 1.0 cached lacks this field. */
  cancelAtPeriodEnd: z.boolean().optional(),
  checkedAt: z.iso.datetime(),
});

export type PlanId = z.infer<typeof planIdSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
