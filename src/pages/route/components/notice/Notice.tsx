import type { LucideIcon } from "lucide-react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type NoticeProps = { icon: LucideIcon; message: string; isWarning?: boolean };

export const Notice = ({ icon, message, isWarning }: NoticeProps) => {
  const styles = useStyles();
  const color = isWarning ? "warning" : "textSecondary";

  return (
    <Row align="flex-start" style={[styles.notice, isWarning && styles.warning]}>
      <Icon icon={icon} size="sm" color={color} />
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
};

const useStyles = createThemedStyles((colors) => ({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  warning: { backgroundColor: colors.warningBackground },
  message: { flex: 1 },
}));
