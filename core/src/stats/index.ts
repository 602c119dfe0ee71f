export * from "./heatmap.ts";
export * from "./levels.ts";
export * from "./series.ts";
