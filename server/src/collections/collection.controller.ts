import { Body, Controller, Get, Post, Query, type Type } from "@nestjs/common";
import {
  collectionBatchResponseSchema,
  type CollectionEdit,
  type CollectionName,
  collectionPageSchema,
  COLLECTIONS,
  createCollectionEditSchema,
  type DownloadQuery,
  downloadQuerySchema,
} from "@sumizora/core";

import { UserId } from "../auth/auth.decorators.ts";
import { Operation } from "../http/operation.decorator.ts";
import { CollectionsService } from "./collections.service.ts";

/** Each collection has its own controller, so that validation and OpenAPI use its value schema. */
export function createCollectionController(collection: CollectionName): Type {
  const definition = COLLECTIONS[collection];
  const batchSchema = createCollectionEditSchema(definition).array().max(definition.batchSize);

  @Controller(`collections/${collection}`)
  class CollectionController {
    constructor(private readonly collectionsService: CollectionsService) {}

    @Post("batch")
    @Operation({
      summary: `Merge edits to ${collection}; the later edit wins`,
      response: collectionBatchResponseSchema,
    })
    uploadEdits(@UserId() userId: string, @Body({ schema: batchSchema }) edits: CollectionEdit[]) {
      return this.collectionsService.uploadEdits({ userId, collection }, edits);
    }

    @Get()
    @Operation({
      summary: `Download the edits to ${collection} after a cursor`,
      response: collectionPageSchema,
    })
    downloadEdits(
      @UserId() userId: string,
      @Query({ schema: downloadQuerySchema }) query: DownloadQuery,
    ) {
      return this.collectionsService.downloadEdits({ userId, collection }, query.after);
    }
  }

  // OpenAPI operation ids start with the class name, and must be unique.
  return Object.defineProperty(CollectionController, "name", {
    value: `${collection}CollectionController`,
  });
}
