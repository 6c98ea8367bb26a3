import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useToastStore } from "@/shared/ui/toast/toast-store";

/** The `onLayout` of a view at the bottom edge. Toasts stay above it while its screen has the focus. */
export const useToastClearance = () => {
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      useToastStore.setState({ footerHeight: height });
      return () => useToastStore.setState({ footerHeight: 0 });
    }, [height]),
  );

  return ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height);
};
