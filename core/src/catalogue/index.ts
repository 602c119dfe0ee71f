export * from "./load.ts";
export * from "./names.ts";
export * from "./types.ts";
export * from "./lookup.ts";
export * from "./readings.ts";
