export * from "./dates.ts";
export * from "./fold.ts";
export * from "./memory.ts";
export * from "./review.ts";
export * from "./snapshot.ts";
export * from "./streak.ts";
export * from "./types.ts";
