import { Module } from "@nestjs/common";
import { ScheduleModule } from "@nestjs/schedule";

import { PurgeJob } from "./purge.job.ts";

@Module({ imports: [ScheduleModule.forRoot()], providers: [PurgeJob] })
export class PurgeModule {}
