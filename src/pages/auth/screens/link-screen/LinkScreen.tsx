import { router } from "expo-router";
import TimerOff from "lucide-react-native/icons/timer-off";
import UserCheck from "lucide-react-native/icons/user-check";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { getErrorMessage } from "@/lib/api/error-messages";
import { toFailure } from "@/lib/api/errors";
import { getUserId, useIsSignedIn } from "@/lib/auth/session-store";
import { useLeaveSignIn } from "@/pages/auth/hooks/useLeaveSignIn";
import { useEmailVerification } from "@/pages/auth/hooks/useSignIn";
import { Column } from "@/shared/ui/column/Column";
import { Header } from "@/shared/ui/header/Header";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";
import { EmptyState } from "@/shared/ui/states/EmptyState";
import { ErrorState } from "@/shared/ui/states/ErrorState";
import { Text } from "@/shared/ui/text/Text";
import { useTheme } from "@/theme/useTheme";

const UNUSABLE_LINK_CODES = ["link_expired", "invalid"];

/** The target of the mail's link. It never switches accounts, since anyone can send such a link. */
export const LinkScreen = ({ token }: { token: string | undefined }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSignedIn = useIsSignedIn();
  const leaveSignIn = useLeaveSignIn();
  const { mutate: verify, isIdle, error } = useEmailVerification();

  useEffect(() => {
    if (token && !getUserId()) verify({ token });
  }, [token, verify]);

  const renderState = () => {
    if (isSignedIn && isIdle) {
      return (
        <EmptyState
          icon={UserCheck}
          title={t("auth.link.signedInTitle")}
          message={t("auth.link.signedInMessage")}
          action={{ label: t("auth.link.continue"), onPress: leaveSignIn }}
        />
      );
    }
    if (!token || UNUSABLE_LINK_CODES.includes(toFailure(error).code)) {
      return (
        <EmptyState
          icon={TimerOff}
          tone="neutral"
          title={t("auth.link.expiredTitle")}
          message={t("auth.link.expiredMessage")}
          action={{ label: t("auth.link.requestNew"), onPress: () => router.dismissTo("/sign-in") }}
        />
      );
    }
    if (error) {
      return (
        <ErrorState
          title={t("auth.link.errorTitle")}
          message={getErrorMessage(error)}
          onRetry={() => verify({ token })}
        />
      );
    }
    return (
      <Column isFlexible gap="lg" align="center" style={styles.progress}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <Text role="heading" variant="subheading">
          {t("auth.link.progress")}
        </Text>
      </Column>
    );
  };

  return (
    <Screen>
      <Header leading="close" onLeadingPress={leaveSignIn} />
      <ScrollBody>{renderState()}</ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({ progress: { justifyContent: "center" } });
