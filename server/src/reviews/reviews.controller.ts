import { Body, Controller, Get, Post, Query } from "@nestjs/common";
import {
  type DownloadQuery,
  downloadQuerySchema,
  reviewBatchRequestSchema,
  reviewBatchResponseSchema,
  reviewPageSchema,
  reviewUploadSchema,
} from "@sumizora/core";
import { z } from "zod";

import { UserId } from "../auth/auth.decorators.ts";
import { Operation } from "../http/operation.decorator.ts";
import { ReviewsService } from "./reviews.service.ts";

// The service validates the elements, so their schema is attached here for OpenAPI only.
const documentedBatchSchema = reviewBatchRequestSchema.meta({
  items: z.toJSONSchema(reviewUploadSchema, { io: "input", target: "openapi-3.0" }),
});

@Controller("reviews")
export class ReviewsController {
  constructor(private readonly reviewsService: ReviewsService) {}

  @Post("batch")
  @Operation({ summary: "Upload reviews, merged by id", response: reviewBatchResponseSchema })
  uploadReviews(
    @UserId() userId: string,
    @Body({ schema: documentedBatchSchema }) batch: unknown[],
  ) {
    return this.reviewsService.uploadReviews(userId, batch);
  }

  @Get()
  @Operation({ summary: "Download the reviews after a cursor", response: reviewPageSchema })
  downloadReviews(
    @UserId() userId: string,
    @Query({ schema: downloadQuerySchema }) query: DownloadQuery,
  ) {
    return this.reviewsService.downloadReviews(userId, query.after);
  }
}
