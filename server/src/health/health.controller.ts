import { Controller, Get } from "@nestjs/common";
import { type HealthResponse, healthResponseSchema } from "@sumizora/core";

import { Public } from "../auth/auth.decorators.ts";
import { Operation } from "../http/operation.decorator.ts";
import { HealthStore } from "./health.store.ts";

@Controller("health")
@Public()
export class HealthController {
  constructor(private readonly healthStore: HealthStore) {}

  @Get()
  @Operation({ summary: "Check the server and its database", response: healthResponseSchema })
  async checkHealth(): Promise<HealthResponse> {
    await this.healthStore.checkConnection();
    return { status: "ok" };
  }
}
