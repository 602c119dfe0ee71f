export * from "./point.ts";
export * from "./polyline.ts";
export { flattenPath } from "./svg-path.ts";
