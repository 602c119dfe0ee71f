import { Body, Controller, Post } from "@nestjs/common";
import { UserId } from "@sumizora/server/auth/auth.decorators.ts";
import { Operation } from "@sumizora/server/http/operation.decorator.ts";
import { z } from "zod";

import { FaultInterceptor, FAULTS } from "./fault.interceptor.ts";

const faultRequestSchema = z.object({ fault: z.enum(FAULTS).nullable() });

type FaultRequest = z.infer<typeof faultRequestSchema>;

@Controller("dev/faults")
export class FaultsController {
  constructor(private readonly faultInterceptor: FaultInterceptor) {}

  @Post()
  @Operation({ summary: "Fail this account's requests until the fault is set to null" })
  setFault(@UserId() userId: string, @Body({ schema: faultRequestSchema }) request: FaultRequest) {
    this.faultInterceptor.setFault(userId, request.fault);
  }
}
