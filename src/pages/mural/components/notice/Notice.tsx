import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import type { ColorName } from "@/theme/colors";
import { borderWidth, radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type NoticeProps = {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  /** Follows the title on the same line. */
  detail?: string;
  message?: string;
  children?: ReactNode;
};

/** A bordered panel that states a fact about the mural, above any controls that act on it. */
export const Notice = ({ icon, iconColor, title, detail, message, children }: NoticeProps) => {
  const styles = useStyles();

  return (
    <Column gap="md" style={styles.panel}>
      <Row align="flex-start">
        <View style={styles.icon}>
          <Icon icon={icon} size="sm" color={iconColor ?? "textSecondary"} />
        </View>
        <Column isFlexible aria-live="polite">
          <Text color="textSecondary">
            <Text variant="bodyStrong">{title}</Text>
            {detail ? ` · ${detail}` : null}
          </Text>
          {message ? <Text variant="caption">{message}</Text> : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
};

const useStyles = createThemedStyles((colors) => ({
  panel: {
    padding: spacing.md,
    borderWidth,
    borderRadius: radius.control,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  icon: { paddingTop: 2 },
}));
