import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

export type TouchableProps = Omit<PressableProps, "style" | "disabled"> & {
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
  /** Set on toggle buttons only. */
  isSelected?: boolean;
};

/** The base of every control: a button role and pressed feedback. */
export const Touchable = ({ style, isDisabled, isSelected, ...props }: TouchableProps) => (
  <Pressable
    role="button"
    accessibilityState={{ selected: isSelected }}
    aria-pressed={isSelected}
    disabled={isDisabled}
    {...props}
    style={({ pressed }) => [style, pressed && { opacity: 0.65 }, isDisabled && { opacity: 0.45 }]}
  />
);
