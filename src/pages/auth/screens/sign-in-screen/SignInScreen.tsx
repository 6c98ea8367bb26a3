import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSessionStore } from "@/lib/auth/session-store";
import { setLanguage, useLanguage } from "@/lib/i18n/language-store";
import { LANGUAGES, languageNames } from "@/lib/i18n/languages";
import { EmailForm } from "@/pages/auth/components/email-form/EmailForm";
import { LegalNotice } from "@/pages/auth/components/legal-notice/LegalNotice";
import { ProviderButton } from "@/pages/auth/components/provider-button/ProviderButton";
import { SignInHero } from "@/pages/auth/components/sign-in-hero/SignInHero";
import { useLeaveSignIn } from "@/pages/auth/hooks/useLeaveSignIn";
import { getServices } from "@/services/provider";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";
import { Tabs } from "@/shared/ui/tabs/Tabs";
import { Text } from "@/shared/ui/text/Text";
import { screenMargin } from "@/theme/scales";

const languageOptions = LANGUAGES.map((value) => ({ value, label: languageNames[value] }));

export const SignInScreen = () => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const language = useLanguage();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const leaveSignIn = useLeaveSignIn();

  return (
    <Screen isFullBleed>
      <ScrollBody isFullBleed contentContainerStyle={{ paddingBottom: bottom }}>
        <SignInHero />
        <Column gap="md" style={styles.form}>
          <Tabs options={languageOptions} value={language} onChange={setLanguage} />
          {hasExpired && <Text color="warning">{t("offline.sessionExpired")}</Text>}
          <EmailForm />
          {getServices().signInProviders.map((provider) => (
            <ProviderButton key={provider.id} provider={provider} />
          ))}
          <Column gap="xs">
            <Button variant="ghost" label={t("auth.signIn.browse")} onPress={leaveSignIn} />
            <LegalNotice />
          </Column>
        </Column>
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({ form: { paddingHorizontal: screenMargin } });
