import type { BottomTabBarProps } from "expo-router/js-tabs";
import MapIcon from "lucide-react-native/icons/map";
import Newspaper from "lucide-react-native/icons/newspaper";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import User from "lucide-react-native/icons/user";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { showAddMenu } from "@/shared/ui/tab-bar/add-menu";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { controlHeight, radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

const tabIcons = { index: MapIcon, search: Search, feed: Newspaper, profile: User };

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation();
  const styles = useStyles();

  const renderTab = (name: keyof typeof tabIcons) => {
    const route = state.routes.find((candidate) => candidate.name === name);
    const isActive = route === state.routes[state.index];
    const color = isActive ? "accentText" : "textTertiary";
    const label = t(`common.tabs.${name}`);
    const openTab = () => {
      // useScrollToTop listens for this event.
      navigation.emit({ type: "tabPress", target: route?.key, canPreventDefault: true });
      if (!isActive) navigation.navigate(name);
    };

    return (
      <Touchable
        role="tab"
        aria-selected={isActive}
        // Like the system's tab bar, it keeps its size, and iOS enlarges a label on a long press.
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        onPress={openTab}
        style={styles.tab}
      >
        <Icon icon={tabIcons[name]} color={color} />
        <Text
          variant="mono"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
    );
  };

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      <View role="tablist" style={styles.group}>
        {renderTab("index")}
        {renderTab("search")}
      </View>
      <Touchable aria-label={t("common.tabs.add")} onPress={showAddMenu} style={styles.tab}>
        <View style={styles.add}>
          <Icon icon={Plus} color="onFill" />
        </View>
      </Touchable>
      <View role="tablist" style={styles.group}>
        {renderTab("feed")}
        {renderTab("profile")}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  group: { flex: 2, flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2, minHeight: 54 },
  label: { fontSize: 11 },
  add: {
    width: controlHeight.regular,
    height: controlHeight.compact,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.accent,
  },
}));
