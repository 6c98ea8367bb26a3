import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsSignedIn } from "@/lib/auth/session-store";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";
import { EmptyState } from "@/shared/ui/states/EmptyState";

type AccountGateProps = { icon: LucideIcon; title?: string; message?: string; children: ReactNode };

/** Renders `children` for a signed-in user, and an invitation to sign in for a guest. */
export const AccountGate = ({ icon, title, message, children }: AccountGateProps) => {
  const { t } = useTranslation();
  if (useIsSignedIn()) return children;

  return (
    <ScrollBody isFullBleed>
      <EmptyState
        icon={icon}
        title={title ?? t("profile.guest.title")}
        message={message ?? t("profile.guest.message")}
        action={{ label: t("common.signIn"), onPress: () => router.push("/sign-in") }}
      />
    </ScrollBody>
  );
};
