import type { Ports } from "@/services/ports";

/** On a phone, no other process opens the app's stores. */
export function restrictToActiveTab(ports: Ports): Ports {
  return ports;
}
