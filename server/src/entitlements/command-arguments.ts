import { parseArgs } from "node:util";

import { emailSchema, planIdSchema } from "@sumizora/core";
import { z } from "zod";

import { OperatorError } from "../config/operator-error.ts";

const USAGE = `Usage: npm run entitlement -- <action> <email> [options]

  grant    Start a period now. Options: --plan monthly|yearly, --days 1-36500
  cancel   End access when the current period ends
  revoke   End access now
  show     Print the entitlement`;

const argumentsSchema = z.object({
  positionals: z.tuple([z.enum(["grant", "cancel", "revoke", "show"]), emailSchema]),
  values: z.object({
    plan: planIdSchema.default("monthly"),
    days: z.coerce.number().int().min(1).max(36_500).optional(),
  }),
});

const DAYS_BY_PLAN = { monthly: 30, yearly: 365 };

export function parseCommandArguments(args: string[]) {
  const options = { plan: { type: "string" }, days: { type: "string" } } as const;
  try {
    const parsed = argumentsSchema.parse(parseArgs({ args, options, allowPositionals: true }));
    const [action, email] = parsed.positionals;
    const { plan, days = DAYS_BY_PLAN[plan] } = parsed.values;
    return { action, email, plan, days };
  } catch {
    throw new OperatorError(USAGE);
  }
}
