import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { type LegalPage, openLegalPage } from "@/shared/legal/legal-pages";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { minimumTouchSize, spacing } from "@/theme/scales";

const ACCEPTED_PAGES: LegalPage[] = ["terms", "privacy"];

export const LegalNotice = () => {
  const { t } = useTranslation();

  return (
    <View>
      <Text variant="caption" isCentered>
        {t("auth.signIn.legalNotice")}
      </Text>
      <Row shouldWrap justify="center" style={styles.links}>
        {ACCEPTED_PAGES.map((page) => (
          <Touchable key={page} role="link" onPress={() => openLegalPage(page)} style={styles.link}>
            <Text variant="caption" color="textSecondary" isCentered style={styles.label}>
              {t(`settings.about.${page}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  links: { rowGap: 0, marginTop: -spacing.sm },
  link: {
    flexShrink: 1,
    justifyContent: "center",
    minHeight: minimumTouchSize,
    paddingHorizontal: spacing.xs,
  },
  label: { textDecorationLine: "underline" },
});
