import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Text } from "@/shared/ui/text/Text";
import { spacing } from "@/theme/scales";
import { useTheme } from "@/theme/useTheme";

type NextPageFooterProps = { isLoading: boolean; hasFailed: boolean; onRetry: () => void };

export const NextPageFooter = ({ isLoading, hasFailed, onRetry }: NextPageFooterProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={colors.accent}
        style={styles.footer}
      />
    );
  }
  if (!hasFailed) return null;

  return (
    <Column gap="sm" align="center" style={styles.footer}>
      <Text color="textSecondary" isCentered>
        {t("common.states.nextPageError")}
      </Text>
      <Button isCompact label={t("common.retry")} onPress={onRetry} />
    </Column>
  );
};

const styles = StyleSheet.create({ footer: { padding: spacing.xl } });
