import { type StyleProp, View, type ViewStyle } from "react-native";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { minimumTouchSize, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";
import { useIsLargeText } from "@/theme/useIsLargeText";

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
  const isLargeText = useIsLargeText();

  return (
    <View role="tablist" style={[styles.list, isLargeText && styles.wrappingList, style]}>
      {options.map((option) => {
        const isActive = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isActive}
            onPress={() => onChange(option.value)}
            style={[
              styles.tab,
              isLargeText ? styles.contentWidth : styles.equalWidth,
              isActive && styles.activeTab,
            ]}
          >
            <Text variant="bodyStrong" color={isActive ? "textPrimary" : "textTertiary"} isCentered>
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
  wrappingList: { flexWrap: "wrap" },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  tab: {
    justifyContent: "center",
    minHeight: minimumTouchSize,
    marginBottom: -1,
    paddingTop: spacing.xs,
    borderBottomWidth: 2,
    borderColor: colors.transparent,
  },
  activeTab: { borderColor: colors.accent },
}));
