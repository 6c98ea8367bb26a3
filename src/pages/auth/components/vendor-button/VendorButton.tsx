import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import Svg from "react-native-svg";
import type { SignInButtonProps } from "@/services/sign-in-provider/types";
import { buttonLayout } from "@/shared/ui/button/button-layout";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { spacing } from "@/theme/scales";

type VendorButtonProps = SignInButtonProps & {
  label: string;
  /** Fixed by the vendor's branding guidelines, so they are not theme colours. */
  palette: { fill: string; border: string; content: string };
  /** The vendor's mark, as paths in a 24 × 24 box. */
  children: ReactNode;
};

export const VendorButton = ({
  label,
  palette,
  isLoading,
  onPress,
  children,
}: VendorButtonProps) => (
  <Touchable
    aria-label={label}
    aria-busy={isLoading}
    onPress={isLoading ? undefined : onPress}
    style={[styles.button, { backgroundColor: palette.fill, borderColor: palette.border }]}
  >
    {isLoading ? (
      <ActivityIndicator aria-hidden size="small" color={palette.content} />
    ) : (
      <Svg aria-hidden width={19} height={19} viewBox="0 0 24 24" fill={palette.content}>
        {children}
      </Svg>
    )}
    <Text variant="bodyStrong" style={[styles.label, { color: palette.content }]}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    ...buttonLayout,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
