import type { Subscribe } from "@/services/ports";

/** On a phone, no other process opens the app's stores. */
export const subscribeToExternalWrites: Subscribe = () => () => {};
