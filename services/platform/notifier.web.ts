import type { Notifier } from "@/services/ports";

/** A browser cannot show a notification at a set time without a push service. */
export function createNotifier(): Notifier | null {
  return null;
}
