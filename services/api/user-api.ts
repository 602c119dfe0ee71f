import {
  collectionBatchResponseSchema,
  collectionPageSchema,
  entitlementSchema,
  reviewBatchResponseSchema,
  reviewPageSchema,
  settingEditsSchema,
  type CollectionEdit,
  type CollectionName,
  type DeleteAccountRequest,
  type Review,
  type SettingEdits,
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

    uploadEdits: (collection: CollectionName, body: CollectionEdit[]) =>
      send({
        method: "POST",
        path: `/collections/${collection}/batch`,
        body,
        responseSchema: collectionBatchResponseSchema,
      }),

    fetchEditPage: (collection: CollectionName, cursor: number) =>
      send({
        method: "GET",
        path: `/collections/${collection}?after=${cursor}`,
        responseSchema: collectionPageSchema,
      }),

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
