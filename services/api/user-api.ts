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
        responseSchema: reviewBatchResponseSchema,
      }),

    fetchReviewPage: (cursor: number) =>
      send({ method: "GET", path: `/reviews?after=${cursor}`, responseSchema: reviewPageSchema }),

    uploadStories: (body: StoryEdit[]) =>
      send({
        method: "POST",
        path: "/stories/batch",
        body,
        responseSchema: storyBatchResponseSchema,
      }),

    fetchStoryPage: (cursor: number) =>
      send({ method: "GET", path: `/stories?after=${cursor}`, responseSchema: storyPageSchema }),

    mergeSettings: (body: SettingEdits) =>
      send({ method: "PATCH", path: "/settings", body, responseSchema: settingEditsSchema }),

    fetchEntitlement: () =>
      send({ method: "GET", path: "/entitlement", responseSchema: entitlementSchema }),

    revokeToken: () =>
      send({ method: "POST", path: "/auth/signout", responseSchema: noContentSchema }),

    deleteAccount: (body: DeleteAccountRequest) =>
      send({ method: "POST", path: "/account/delete", body, responseSchema: noContentSchema }),
  };
}
