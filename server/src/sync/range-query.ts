import { Op } from "sequelize";

import type { SequenceRange } from "./sync-store.ts";

/** Returns the `findAll` options for a model with `userId` and `sequence` columns. */
export function createRangeQuery(userId: string, { after, through, limit }: SequenceRange) {
  return {
    where: { userId, sequence: { [Op.gt]: after, [Op.lte]: through } },
    order: ["sequence"],
    limit,
    raw: true,
  };
}
