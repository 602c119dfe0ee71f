import type { Subscribe } from "@/services/ports";

// The browser fires one event per key, and a sync can remove thousands of keys.
const DEBOUNCE_MS = 30;

export const subscribeToExternalWrites: Subscribe = (listener) => {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleListener() {
    clearTimeout(timer);
    timer = setTimeout(listener, DEBOUNCE_MS);
  }

  window.addEventListener("storage", scheduleListener);
  return () => {
    clearTimeout(timer);
    window.removeEventListener("storage", scheduleListener);
  };
};
