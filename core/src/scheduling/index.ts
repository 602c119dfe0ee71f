export * from "./known.ts";
export * from "./lessons.ts";
export * from "./recommendation.ts";
export * from "./session.ts";
export * from "./summary.ts";
export * from "./types.ts";
