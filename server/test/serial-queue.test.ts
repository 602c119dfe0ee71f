import { expect, it } from "vitest";

import { createSerialQueue } from "../src/serial-queue.ts";

it("rejects only the calls beyond its limit", async () => {
  const enqueueCall = createSerialQueue(2);
  const results = [1, 2, 3].map((value) => enqueueCall(async () => value));
  expect(await Promise.allSettled(results)).toMatchObject([
    { value: 1 },
    { value: 2 },
    { reason: { body: { code: "unavailable" } } },
  ]);
});

it("frees the slot of a failed call", async () => {
  const enqueueCall = createSerialQueue(1);
  await expect(enqueueCall(() => Promise.reject(new Error("failed")))).rejects.toThrow("failed");
  expect(await enqueueCall(async () => 1)).toBe(1);
});
