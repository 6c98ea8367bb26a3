import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { useStripCardStyles, useStripHeight } from "@/pages/map/components/strip/strip-layout";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import type { StateAction } from "@/shared/ui/states/EmptyState";
import { Text } from "@/shared/ui/text/Text";
import { screenMargin, spacing } from "@/theme/scales";
import { useIsLargeText } from "@/theme/useIsLargeText";

type StripNoticeProps = { icon?: LucideIcon; title: string; message: string; action?: StateAction };

/** Takes the strip's place when it has no cards, and says what to do next. */
export const StripNotice = ({ icon, title, message, action }: StripNoticeProps) => {
  const cardStyles = useStripCardStyles();
  const minHeight = useStripHeight();
  const isLargeText = useIsLargeText();

  return (
    <View style={[cardStyles.card, styles.notice, isLargeText && styles.wrapping, { minHeight }]}>
      {icon && !isLargeText && <Icon icon={icon} color="accentText" />}
      <Column isFlexible style={[styles.text, isLargeText && styles.wideText]}>
        <Text variant="itemTitle">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </Column>
      {action && (
        <Button
          isCompact
          label={action.label}
          onPress={() => action.onPress()}
          style={!isLargeText && styles.action}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flex: undefined,
    marginHorizontal: screenMargin,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  wrapping: { flexWrap: "wrap" },
  text: { gap: 2 },
  wideText: { minWidth: "100%" },
  action: { maxWidth: "45%" },
});
