import type { INestApplicationContext } from "@nestjs/common";
import type { Review } from "@sumizora/core";
import { AccountStore } from "@sumizora/server/accounts/account.store.ts";
import { CollectionStore } from "@sumizora/server/collections/collection.store.ts";
import { EntitlementStore } from "@sumizora/server/entitlements/entitlement.store.ts";
import { hashSecret } from "@sumizora/server/hashing.ts";
import { ReviewStore } from "@sumizora/server/reviews/review.store.ts";
import { addDays } from "@sumizora/server/time.ts";

import { createSubscriberEdits } from "./collections.ts";
import { createFixedId } from "./fixed-id.ts";
import { createReturningHistory, createYearHistory, YEAR_DAYS } from "./histories.ts";
import { type Login, readLogins } from "./logins.ts";

interface Profile {
  createHistory?: (now: number) => Review[];
  isSubscriber?: boolean;
}

/** Creates each account of dev/logins.json that does not exist, and leaves the others alone. */
export async function seedLogins(app: INestApplicationContext): Promise<void> {
  const [newLearner, returningLearner, subscriber] = readLogins();
  await seedLogin(app, newLearner, {});
  await seedLogin(app, returningLearner, { createHistory: createReturningHistory });
  await seedLogin(app, subscriber, { createHistory: createYearHistory, isSubscriber: true });
}

async function seedLogin(app: INestApplicationContext, login: Login, profile: Profile) {
  const accountStore = app.get(AccountStore);
  if (await accountStore.findByEmail(login.email)) return;

  const now = new Date();
  const reviews = profile.createHistory?.(now.getTime()) ?? [];
  const { id: userId } = await accountStore.saveCredentials({
    id: createFixedId(login.email),
    email: login.email,
    passwordHash: await hashSecret(login.password),
    createdAt: new Date(reviews[0]?.at ?? now),
  });
  await app.get(ReviewStore).appendReviews(userId, reviews);
  if (profile.isSubscriber) {
    await app.get(EntitlementStore).saveEntitlement(userId, {
      status: "active",
      plan: "yearly",
      currentPeriodEnd: addDays(now, YEAR_DAYS),
    });
    for (const { collection, edit } of createSubscriberEdits(now.getTime())) {
      await app.get(CollectionStore).mergeEdits({ userId, collection }, [edit]);
    }
  }
}
