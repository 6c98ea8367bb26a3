import ArrowLeft from "lucide-react-native/icons/arrow-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { goBack } from "@/shared/ui/header/go-back";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { screenMargin, spacing } from "@/theme/scales";

type HeaderProps = {
  title?: string;
  /** A tab's first screen uses "none", which also enlarges the title. */
  leading?: "back" | "close" | "none";
  onLeadingPress?: () => void;
  /** Actions after the title, or a `StepProgress` in its place. */
  children?: ReactNode;
};

export const Header = ({
  title,
  leading = "back",
  onLeadingPress = goBack,
  children,
}: HeaderProps) => {
  const { t } = useTranslation();

  return (
    <Row gap="xs" style={styles.header}>
      {leading !== "none" && (
        <IconButton
          variant="plain"
          icon={leading === "back" ? ArrowLeft : X}
          label={t(`common.${leading}`)}
          onPress={() => onLeadingPress()}
          style={styles.leading}
        />
      )}
      {title !== undefined && (
        <Text
          role="heading"
          variant={leading === "none" ? "title" : "subheading"}
          numberOfLines={2}
          // The system's navigation bars also limit their title.
          maxFontSizeMultiplier={1.35}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: screenMargin, paddingVertical: spacing.xs },
  leading: { marginLeft: -spacing.md },
  title: { flex: 1 },
});
