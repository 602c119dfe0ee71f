import { NestFactory } from "@nestjs/core";

import { AccountStore } from "./accounts/account.store.ts";
import { environmentSchema, parseEnvironment } from "./config/environment.ts";
import { OperatorError, runEntryPoint } from "./config/operator-error.ts";
import { PostgresStorageModule } from "./database/postgres-storage.module.ts";
import { parseCommandArguments } from "./entitlements/command-arguments.ts";
import { EntitlementsModule } from "./entitlements/entitlements.module.ts";
import { EntitlementsService } from "./entitlements/entitlements.service.ts";
import { addDays } from "./time.ts";

await runEntryPoint(async () => {
  const { action, email, plan, days } = parseCommandArguments(process.argv.slice(2));
  const environment = parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), process.env);
  const storageModule = PostgresStorageModule.forRoot(environment.DATABASE_URL);
  const context = await NestFactory.createApplicationContext(
    { module: EntitlementsModule, imports: [storageModule] },
    { logger: ["error"], abortOnError: false },
  );

  const account = await context.get(AccountStore).findByEmail(email);
  if (!account) throw new OperatorError(`No account has the address ${email}.`);

  const service = context.get(EntitlementsService);
  if (action === "grant") {
    const currentPeriodEnd = addDays(new Date(), days);
    await service.setEntitlement(account.id, { status: "active", plan, currentPeriodEnd });
  }
  if (action === "cancel") await service.cancelEntitlement(account.id);
  if (action === "revoke") await service.revokeEntitlement(account.id);

  console.log(JSON.stringify(await service.getEntitlement(account.id), null, 2));
  await context.close();
});
