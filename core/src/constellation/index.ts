export * from "./star.ts";
