import { Trans, useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { type LegalPage, openLegalPage } from "@/shared/legal/legal-pages";
import { Text } from "@/shared/ui/text/Text";
import { spacing } from "@/theme/scales";

const createLink = (page: LegalPage) => (
  <Text role="link" variant="caption" style={styles.link} onPress={() => openLegalPage(page)} />
);

export const LegalNotice = () => {
  // Trans does not subscribe to language changes by itself.
  const { t } = useTranslation();

  return (
    <Text variant="caption" isCentered style={styles.notice}>
      <Trans
        t={t}
        i18nKey="auth.signIn.legalNotice"
        components={{ terms: createLink("terms"), privacy: createLink("privacy") }}
      />
    </Text>
  );
};

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
  link: { textDecorationLine: "underline" },
});
