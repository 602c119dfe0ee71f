import { createStore } from "zustand/vanilla";

const TOAST_DURATION_MS = 5000;

export interface Toast {
  message: string;
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

/** Replaces any visible toast. */
export function showToast(toast: Toast): void {
  clearTimeout(dismissTimer);
  toastStore.setState({ toast });
  dismissTimer = setTimeout(dismissToast, TOAST_DURATION_MS);
}

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  toastStore.setState({ toast: null });
}
