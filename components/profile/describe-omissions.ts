import type { ExportOmissions } from "@/services/account/export-data";
import { formatCount, formatTimeAgo } from "@/services/format";

export function describeOmissions(
  { otherDevices, evictedReviewCount }: ExportOmissions,
  now: number,
): string {
  const parts: string[] = [];
  if (evictedReviewCount > 0) parts.push(formatCount(evictedReviewCount, "older review"));
  if (otherDevices?.since === null) {
    parts.push("everything that this device hasn’t downloaded yet");
  } else if (otherDevices) {
    const timeAgo = formatTimeAgo(now - Date.parse(otherDevices.since));
    parts.push(`anything done on your other devices since the last sync, ${timeAgo}`);
  }
  return `We couldn’t sync, so the file would lack ${parts.join(", and ")}. Connect and try again to get it all.`;
}
