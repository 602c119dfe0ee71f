export * from "./camera.ts";
export * from "./sky.ts";
export * from "./star.ts";
