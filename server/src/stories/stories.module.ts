import { Module } from "@nestjs/common";

import { StoriesController } from "./stories.controller.ts";

@Module({ controllers: [StoriesController] })
export class StoriesModule {}
