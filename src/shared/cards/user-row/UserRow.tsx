import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import type { UserSummary } from "@/lib/api/generated/types.gen";
import { joinDetails } from "@/lib/i18n/formatters";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { minimumTouchSize, screenMargin, spacing } from "@/theme/scales";
import { useIsLargeText } from "@/theme/useIsLargeText";

type UserRowProps = {
  user: UserSummary;
  /** Replaces the handle and the artist mark. */
  detail?: string;
  trailing?: ReactNode;
  /** Replaces opening the profile. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** An avatar beside the name, within the screen margin. */
export const UserRow = ({ user, detail, trailing, onPress, style }: UserRowProps) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const detailText = detail ?? joinDetails(`@${user.handle}`, user.is_artist && t("common.artist"));

  return (
    <Row shouldWrap style={[styles.row, style]}>
      <Touchable
        aria-label={`${user.display_name}, ${detailText}`}
        onPress={onPress ?? (() => router.push(`/u/${user.handle}`))}
        style={[styles.content, isLargeText && styles.wideContent]}
      >
        <Avatar name={user.display_name} url={user.avatar_url} />
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={1}>
            {user.display_name}
          </Text>
          <Text variant="mono" numberOfLines={2}>
            {detailText}
          </Text>
        </Column>
      </Touchable>
      {trailing}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: screenMargin, paddingVertical: spacing.sm },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: minimumTouchSize,
  },
  // Wraps a trailing text button to the next line.
  wideContent: { minWidth: "70%" },
});
