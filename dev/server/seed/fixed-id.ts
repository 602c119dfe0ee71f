import { hashKey } from "@sumizora/server/hashing.ts";

/** Returns a UUID that depends only on `name`. */
export function createFixedId(name: string): string {
  return hashKey(name).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");
}
