import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

type ToastOptions = {
  tone?: "info" | "success" | "error";
  action?: { label: string; onPress: () => void };
};

type ToastState = {
  toast: (ToastOptions & { message: string }) | null;
  /** The height of the focused screen's footer, including the bottom safe area. */
  footerHeight: number;
};

export const useToastStore = create<ToastState>(() => ({ toast: null, footerHeight: 0 }));

/** Shows `message` briefly in place of any current toast, and announces it to screen readers. */
export const showToast = (message: string, options: ToastOptions = {}): void => {
  useToastStore.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
};

export const hideToast = (): void => useToastStore.setState({ toast: null });
