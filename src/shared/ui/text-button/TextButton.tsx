import { StyleSheet } from "react-native";
import { Text } from "@/shared/ui/text/Text";
import { Touchable, type TouchableProps } from "@/shared/ui/touchable/Touchable";
import type { ColorName } from "@/theme/colors";
import { minimumTouchSize } from "@/theme/scales";

type TextButtonProps = Omit<TouchableProps, "children"> & { label: string; color?: ColorName };

/** A minor action in monospace, such as "See all". */
export const TextButton = ({ label, color = "accentText", style, ...props }: TextButtonProps) => (
  <Touchable {...props} style={[styles.button, style]}>
    <Text variant="mono" color={color}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { minWidth: minimumTouchSize, minHeight: minimumTouchSize, justifyContent: "center" },
});
