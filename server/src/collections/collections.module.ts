import { Module } from "@nestjs/common";
import { COLLECTION_NAMES } from "@sumizora/core";

import { createCollectionController } from "./collection.controller.ts";
import { CollectionsService } from "./collections.service.ts";
import { StoriesController } from "./stories.controller.ts";

@Module({
  controllers: [...COLLECTION_NAMES.map(createCollectionController), StoriesController],
  providers: [CollectionsService],
})
export class CollectionsModule {}
