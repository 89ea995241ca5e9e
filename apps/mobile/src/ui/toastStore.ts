import { createStore, type StoreApi } from 'zustand';
import type { Messages } from '../i18n/en';

type ToastKey = keyof Messages['toasts'];

interface ToastState {
  /** An object, so that repeating the same message restarts its timer. */
  toast: { messageKey: ToastKey } | null;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>(() => ({ toast: null }));
}

export function showToast(toastStore: ToastStore, messageKey: ToastKey): void {
  toastStore.setState({ toast: { messageKey } });
}
