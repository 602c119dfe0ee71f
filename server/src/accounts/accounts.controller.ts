import { Body, Controller, Post } from "@nestjs/common";
import { type DeleteAccountRequest, deleteAccountRequestSchema } from "@sumizora/core";

import { UserId } from "../auth/auth.decorators.ts";
import { Operation } from "../http/operation.decorator.ts";
import { AccountsService } from "./accounts.service.ts";

@Controller("account")
export class AccountsController {
  constructor(private readonly accountsService: AccountsService) {}

  @Post("delete")
  @Operation({ summary: "Erase the account and all of its data" })
  deleteAccount(
    @Body({ schema: deleteAccountRequestSchema }) _request: DeleteAccountRequest,
    @UserId() userId: string,
  ) {
    return this.accountsService.deleteAccount(userId);
  }
}
