import fc from "fast-check";
import { expect, it } from "vitest";

import { addToDigest, CHECKSUM_MODULUS, EMPTY_DIGEST, hashId } from "../../src/contract/index.ts";

const idsArbitrary = fc.uniqueArray(fc.uuid(), { minLength: 2, maxLength: 40 });

it("does not depend on the order or the batching of ids", () => {
  fc.assert(
    fc.property(idsArbitrary, fc.nat(40), (ids, splitIndex) => {
      const tailDigest = addToDigest(EMPTY_DIGEST, ids.slice(splitIndex).reverse());
      expect(addToDigest(tailDigest, ids.slice(0, splitIndex))).toEqual(
        addToDigest(EMPTY_DIGEST, ids),
      );
    }),
    { seed: 1 },
  );
});

it("equals the exact sum that the database computes", () => {
  fc.assert(
    fc.property(idsArbitrary, (ids) => {
      const sum = ids.reduce((total, id) => total + BigInt(hashId(id)), 0n);
      expect(addToDigest(EMPTY_DIGEST, ids).checksum).toBe(Number(sum % BigInt(CHECKSUM_MODULUS)));
    }),
    { seed: 2 },
  );
});

it("distinguishes every pair of 300 sequential ids", () => {
  const ids = Array.from(
    { length: 300 },
    (_, index) => `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`,
  );
  const checksums = ids.flatMap((first, index) =>
    ids.slice(0, index).map((second) => addToDigest(EMPTY_DIGEST, [first, second]).checksum),
  );
  expect(new Set(checksums).size).toBe(checksums.length);
});

it("keeps the hash that stored checksums were computed with", () => {
  expect(hashId("a")).toBe(2340713803947777);
});
