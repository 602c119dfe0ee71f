import { Injectable } from "@nestjs/common";
import { Sequelize } from "sequelize-typescript";

import type { HealthStore } from "./health.store.ts";

@Injectable()
export class SequelizeHealthStore implements HealthStore {
  constructor(private readonly sequelize: Sequelize) {}

  checkConnection(): Promise<void> {
    return this.sequelize.authenticate();
  }
}
