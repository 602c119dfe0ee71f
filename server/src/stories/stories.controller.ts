import { Body, Controller, Get, Post, Query } from "@nestjs/common";
import {
  type DownloadQuery,
  downloadQuerySchema,
  STORY_PAGE_SIZE,
  storyBatchRequestSchema,
  storyBatchResponseSchema,
  type StoryEdit,
  type StoryPage,
  storyPageSchema,
} from "@sumizora/core";

import { UserId } from "../auth/auth.decorators.ts";
import { Operation } from "../http/operation.decorator.ts";
import { readPage } from "../sync/sync-store.ts";
import { StoryStore } from "./story.store.ts";

@Controller("stories")
export class StoriesController {
  constructor(private readonly storyStore: StoryStore) {}

  @Post("batch")
  @Operation({
    summary: "Merge story edits; the later edit wins",
    response: storyBatchResponseSchema,
  })
  uploadStories(
    @UserId() userId: string,
    @Body({ schema: storyBatchRequestSchema }) edits: StoryEdit[],
  ) {
    return this.storyStore.mergeStories(userId, edits);
  }

  @Get()
  @Operation({ summary: "Download the story edits after a cursor", response: storyPageSchema })
  async downloadStories(
    @UserId() userId: string,
    @Query({ schema: downloadQuerySchema }) query: DownloadQuery,
  ): Promise<StoryPage> {
    const range = { after: query.after, limit: STORY_PAGE_SIZE };
    const { rows: stories, ...page } = await readPage(this.storyStore, userId, range);
    return { stories, ...page };
  }
}
