import { type StyleProp, View, type ViewStyle } from "react-native";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { minimumTouchSize, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type TabsProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export const Tabs = <Value extends string>({
  options,
  value,
  onChange,
  style,
}: TabsProps<Value>) => {
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.list, style]}>
      {options.map((option) => {
        const isActive = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isActive}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isActive && styles.activeTab]}
          >
            <Text
              variant="bodyStrong"
              color={isActive ? "textPrimary" : "textTertiary"}
              maxFontSizeMultiplier={1.4}
              isCentered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  list: { flexDirection: "row", borderBottomWidth: 1, borderColor: colors.divider },
  tab: {
    flex: 1,
    justifyContent: "center",
    minHeight: minimumTouchSize,
    marginBottom: -1,
    paddingTop: spacing.xs,
    borderBottomWidth: 2,
    borderColor: colors.transparent,
  },
  activeTab: { borderColor: colors.accent },
}));
