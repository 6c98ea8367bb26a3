import { router } from "expo-router";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { setMapSubject, useFilterStore } from "@/shared/filters/filter-store";
import type { SearchTab } from "@/shared/filters/filters";
import { formatSubject } from "@/shared/filters/search-subject";
import { useInputFrameStyles } from "@/shared/ui/field/useInputFrameStyles";
import { Icon } from "@/shared/ui/icon/Icon";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { minimumTouchSize, spacing } from "@/theme/scales";

/** Looks like the search field and opens it. It names the search whose results the map shows. */
export const MapSearchButton = ({ tab }: { tab: SearchTab }) => {
  const { t } = useTranslation();
  const frameStyles = useInputFrameStyles();
  const subject = useFilterStore((state) => state.mapSubject);

  return (
    <View style={[frameStyles.frame, styles.flexible]}>
      <Touchable
        onPress={() =>
          router.navigate(`/search?focus=1&tab=${subject?.kind === "text" ? subject.tab : tab}`)
        }
        style={styles.button}
      >
        <Icon icon={Search} size="sm" color="textTertiary" />
        <Text
          color={subject ? "textPrimary" : "textTertiary"}
          numberOfLines={1}
          style={styles.flexible}
        >
          {subject ? formatSubject(subject, t) : t("search.placeholder")}
        </Text>
      </Touchable>
      {subject && (
        <IconButton
          variant="plain"
          icon={X}
          label={t("common.clear")}
          onPress={() => setMapSubject(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: minimumTouchSize,
  },
});
