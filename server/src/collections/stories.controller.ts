import { Body, Controller, Get, Post, Query } from "@nestjs/common";
import {
  type DownloadQuery,
  downloadQuerySchema,
  storyBatchRequestSchema,
  type StoryBatchResponse,
  storyBatchResponseSchema,
  type StoryEdit,
  storyPageSchema,
} from "@sumizora/core";

import { UserId } from "../auth/auth.decorators.ts";
import { Operation } from "../http/operation.decorator.ts";
import { CollectionsService } from "./collections.service.ts";

/** Serves the stories collection with `kanjiId` in place of `key`. */
@Controller("stories")
export class StoriesController {
  constructor(private readonly collectionsService: CollectionsService) {}

  @Post("batch")
  @Operation({
    summary: "Merge story edits; the later edit wins",
    response: storyBatchResponseSchema,
  })
  async uploadStories(
    @UserId() userId: string,
    @Body({ schema: storyBatchRequestSchema }) stories: StoryEdit[],
  ): Promise<StoryBatchResponse> {
    const { rejectedKeys } = await this.collectionsService.uploadEdits(
      { userId, collection: "stories" },
      stories.map(({ kanjiId, ...edit }) => ({ key: kanjiId, ...edit })),
    );
    return { rejectedKanjiIds: rejectedKeys };
  }

  @Get()
  @Operation({ summary: "Download the story edits after a cursor", response: storyPageSchema })
  async downloadStories(
    @UserId() userId: string,
    @Query({ schema: downloadQuerySchema }) query: DownloadQuery,
  ) {
    const { edits, ...page } = await this.collectionsService.downloadEdits(
      { userId, collection: "stories" },
      query.after,
    );
    return { stories: edits.map(({ key, ...edit }) => ({ kanjiId: key, ...edit })), ...page };
  }
}
