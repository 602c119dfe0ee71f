export * from "./entitlement.ts";
export * from "./reviews.ts";
export * from "./settings.ts";
