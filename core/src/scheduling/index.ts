export * from "./known.ts";
export { getMissingParts, getNextLesson } from "./lessons.ts";
export * from "./recommendation.ts";
export * from "./session.ts";
export * from "./summary.ts";
export * from "./types.ts";
