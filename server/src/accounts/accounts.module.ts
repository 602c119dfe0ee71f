import { Module } from "@nestjs/common";

import { AuthModule } from "../auth/auth.module.ts";
import { AccountsController } from "./accounts.controller.ts";
import { AccountsService } from "./accounts.service.ts";

@Module({ imports: [AuthModule], controllers: [AccountsController], providers: [AccountsService] })
export class AccountsModule {}
