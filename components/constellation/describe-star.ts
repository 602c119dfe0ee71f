import type { Star } from "@sumizora/core";

export function describeStar({ isLocked, brightness }: Star): string {
  if (isLocked) return "Locked";
  if (brightness === 0) return "Not learned yet";
  return brightness === 1 ? "Mastered" : "Learned";
}
