import { create } from 'zustand';

interface ToastState {
  /** Increments for each toast, so that a repeated text restarts the timer. */
  toastId: number;
  text: string;
  isVisible: boolean;
}

export const useToastStore = create<ToastState>(() => ({ toastId: 0, text: '', isVisible: false }));

export function showToast(text: string): void {
  useToastStore.setState(({ toastId }) => ({ toastId: toastId + 1, text, isVisible: true }));
}

export function hideToast(): void {
  useToastStore.setState({ isVisible: false });
}
