import { create } from 'zustand';

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export const useToastMessage = create<{ toast?: { message: string; actions: ToastAction[] } }>(() => ({}));

export const toast = (message: string, ...actions: ToastAction[]): void =>
  useToastMessage.setState({ toast: { message, actions } });

export const dismissToast = (): void => useToastMessage.setState({ toast: undefined });
