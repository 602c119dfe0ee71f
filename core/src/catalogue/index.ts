export * from "./load.ts";
export * from "./names.ts";
export * from "./types.ts";
