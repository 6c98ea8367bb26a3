import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

type ToastOptions = {
  tone?: "info" | "success" | "error";
  action?: { label: string; onPress: () => void };
};

export const useToastStore = create<{ toast: (ToastOptions & { message: string }) | null }>(() => ({
  toast: null,
}));

/** Shows `message` briefly in place of any current toast, and announces it to screen readers. */
export const showToast = (message: string, options: ToastOptions = {}): void => {
  useToastStore.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
};

export const hideToast = (): void => useToastStore.setState({ toast: null });
