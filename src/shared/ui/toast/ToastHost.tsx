import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import { useEffect } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { TextButton } from "@/shared/ui/text-button/TextButton";
import { hideToast, useToastStore } from "@/shared/ui/toast/toast-store";
import { borderWidth, controlHeight, radius, screenMargin, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";
import { useIsLargeText } from "@/theme/useIsLargeText";

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 6500;
/** Clears the tab bar. */
const MINIMUM_OFFSET = 84;

const toneIcons = {
  info: { icon: Info, color: "textSecondary" },
  success: { icon: CircleCheck, color: "routeText" },
  error: { icon: CircleAlert, color: "error" },
} as const;

export const ToastHost = () => {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const toast = useToastStore((state) => state.toast);
  const footerHeight = useToastStore((state) => state.footerHeight);
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  useEffect(() => {
    if (!toast) return;
    const needsAttention = toast.action || toast.tone === "error";
    const timer = setTimeout(hideToast, needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action, tone = "info" } = toast;
  const offset = Math.max(MINIMUM_OFFSET, footerHeight - bottom + spacing.md);

  return (
    <Animated.View
      key={message}
      role="alert"
      entering={FadeInDown.duration(180)}
      style={[
        styles.toast,
        isLargeText && styles.stacked,
        !action && styles.passive,
        { bottom: Math.max(bottom, keyboardHeight) + offset },
      ]}
    >
      {!isLargeText && <Icon {...toneIcons[tone]} size="sm" />}
      <Text style={styles.message}>{message}</Text>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: "absolute",
    left: screenMargin,
    right: screenMargin,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: controlHeight.regular,
    paddingHorizontal: spacing.md,
    borderWidth,
    borderRadius: radius.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surfaceRaised,
  },
  stacked: { flexDirection: "column", alignItems: "flex-start", gap: 0 },
  passive: { pointerEvents: "none" },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
}));
