import {
  createEdit,
  getLocalDate,
  getSetKey,
  MS_PER_DAY,
  type CollectionEdit,
  type CollectionName,
  type CollectionValue,
} from "@sumizora/core";

import { createFixedId } from "./fixed-id.ts";

const GOAL_DAYS = 60;

function createSeedEdit<Name extends CollectionName>(
  collection: Name,
  key: string,
  value: CollectionValue<Name>,
): { collection: CollectionName; edit: CollectionEdit } {
  return { collection, edit: { key, ...createEdit(value, Date.now(), undefined) } };
}

/** The subscriber's list and goal. */
export function createSubscriberEdits(now: number) {
  return [
    createSeedEdit("lists", createFixedId("list"), {
      name: "Chapter 7: Weather",
      kanji: "天気雨雪風晴雲曇雷温暖涼湿霧虹嵐",
      createdAt: now,
    }),
    createSeedEdit("goals", getSetKey({ type: "level", level: 2 }), {
      date: getLocalDate(now + GOAL_DAYS * MS_PER_DAY, "UTC"),
      baseline: { endDate: getLocalDate(now, "UTC"), dailySize: 15 },
    }),
  ];
}
