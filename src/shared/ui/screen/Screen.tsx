import { View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/theme/useTheme";

type ScreenProps = ViewProps & {
  /** Lets a photo or map extend under the status bar. */
  isFullBleed?: boolean;
};

/** The root of a screen. Its usual children are `Header`, `ScrollBody` or a list, and `Footer`. */
export const Screen = ({ isFullBleed, style, ...props }: ScreenProps) => {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();

  return (
    <View
      {...props}
      style={[
        { flex: 1, paddingTop: isFullBleed ? 0 : top, backgroundColor: colors.background },
        style,
      ]}
    />
  );
};
