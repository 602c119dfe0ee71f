export * from "./alignment.ts";
export * from "./check-stroke.ts";
export * from "./exercise.ts";
export * from "./point.ts";
export * from "./polyline.ts";
export { flattenPath, getPathStart } from "./svg-path.ts";
export type * from "./verdict.ts";
