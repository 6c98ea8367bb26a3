import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { VerticalFade } from "@/shared/ui/vertical-fade/VerticalFade";
import { screenMargin, spacing } from "@/theme/scales";

/** A wall of murals that fades out behind the status bar and the tagline. It fills spare height. */
export const SignInHero = () => {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.hero, { paddingTop: top }]}>
      <Image
        aria-hidden
        accessibilityLabel=""
        source={require("@assets/sign-in-wall.jpg")}
        contentPosition="top"
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.statusBarFade, { height: top * 1.5 }]}>
        <VerticalFade topOpacity={0.7} bottomOpacity={0} />
      </View>
      <View style={styles.wallFade}>
        <VerticalFade topOpacity={0} bottomOpacity={0.9} />
      </View>
      <View style={styles.tagline}>
        <VerticalFade topOpacity={0.9} bottomOpacity={1} />
        <View style={styles.taglineText}>
          <Row gap="xs">
            <Image
              aria-hidden
              accessibilityLabel=""
              source={require("@assets/mark.svg")}
              style={styles.mark}
            />
            <Text variant="subheading" color="accentText">
              Murada
            </Text>
          </Row>
          <Text role="heading" variant="display" maxFontSizeMultiplier={1}>
            {t("auth.signIn.tagline")}
          </Text>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: "flex-end" },
  statusBarFade: { position: "absolute", top: 0, width: "100%" },
  wallFade: { height: 64, marginTop: spacing.xxl },
  tagline: { marginBottom: -1 },
  taglineText: { gap: spacing.xs, paddingHorizontal: screenMargin, paddingBottom: spacing.md },
  mark: { width: 26, height: 26 },
});
