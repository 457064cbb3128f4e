export interface ToastMessage {
  kind: 'success' | 'error';
  text: string;
  action?: { label: string; onPress(): void };
}

type ToastListener = (message: ToastMessage | null) => void;

const listeners = new Set<ToastListener>();

function publishToast(message: ToastMessage | null): void {
  listeners.forEach((listener) => listener(message));
}

/** `listener` receives each new toast, or null when the current one is dismissed. */
export function subscribeToToasts(listener: ToastListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function showSuccessToast(text: string, action?: ToastMessage['action']): void {
  publishToast({ kind: 'success', text, action });
}

export function showErrorToast(text: string): void {
  publishToast({ kind: 'error', text });
}

export function dismissToast(): void {
  publishToast(null);
}
