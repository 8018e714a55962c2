import { create } from 'zustand';

export interface Toast {
  message: string;
  failed?: boolean;
  action?: { label: string; onPress: () => unknown };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** A short message at the foot of the screen, with at most one action such as Undo. */
export const toast = (message: string, action?: Toast['action']): void =>
  useToast.setState({ toast: { message, action } });

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : 'Something went wrong');

export const toastFailure = (error: unknown): void =>
  useToast.setState({ toast: { message: messageOf(error), failed: true } });
