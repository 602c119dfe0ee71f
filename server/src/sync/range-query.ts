import { Op } from "sequelize";

import type { SequenceRange } from "./sync-store.ts";

/** Returns the `findAll` options for a model with a `sequence` column and the columns of `scope`. */
export function createRangeQuery<Scope>(scope: Scope, { after, through, limit }: SequenceRange) {
  return {
    where: { ...scope, sequence: { [Op.gt]: after, [Op.lte]: through } },
    order: ["sequence"],
    limit,
    raw: true,
  };
}
