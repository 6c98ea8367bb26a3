import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { Text } from "@/shared/ui/text/Text";

export const FieldError = ({ message }: { message: string }) => {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" aria-live="polite" variant="caption" color="error">
      {message}
    </Text>
  );
};
