import {
  entitlementSchema,
  reviewBatchResponseSchema,
  reviewPageSchema,
  settingEditsSchema,
  storyBatchResponseSchema,
  storyPageSchema,
  type DeleteAccountRequest,
  type Review,
  type SettingEdits,
  type StoryEdit,
} from "@sumizora/core";

import { noContentSchema, type SendRequest } from "@/services/api/http-client";

export type UserApi = ReturnType<typeof createUserApi>;

/** The routes that act on the signed-in user. */
export function createUserApi(send: SendRequest) {
  return {
    uploadReviews: (body: Review[]) =>
      send({
        method: "POST",
        path: "/reviews/batch",
        body,
        replySchema: reviewBatchResponseSchema,
      }),

    fetchReviewPage: (cursor: number) =>
      send({ method: "GET", path: `/reviews?after=${cursor}`, replySchema: reviewPageSchema }),

    uploadStories: (body: StoryEdit[]) =>
      send({ method: "POST", path: "/stories/batch", body, replySchema: storyBatchResponseSchema }),

    fetchStoryPage: (cursor: number) =>
      send({ method: "GET", path: `/stories?after=${cursor}`, replySchema: storyPageSchema }),

    mergeSettings: (body: SettingEdits) =>
      send({ method: "PATCH", path: "/settings", body, replySchema: settingEditsSchema }),

    fetchEntitlement: () =>
      send({ method: "GET", path: "/entitlement", replySchema: entitlementSchema }),

    revokeToken: () =>
      send({ method: "POST", path: "/auth/signout", replySchema: noContentSchema }),

    deleteAccount: (body: DeleteAccountRequest) =>
      send({ method: "POST", path: "/account/delete", body, replySchema: noContentSchema }),
  };
}
