import { createStore } from "zustand/vanilla";

const TOAST_DURATION_MS = 5000;
const ACTION_TOAST_DURATION_MS = 10_000;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

/** Replaces any visible toast. */
export function showToast(toast: Toast): void {
  clearTimeout(dismissTimer);
  toastStore.setState({ toast });
  dismissTimer = setTimeout(
    dismissToast,
    toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
  );
}

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  toastStore.setState({ toast: null });
}
