import { router } from "expo-router";
import Eye from "lucide-react-native/icons/eye";
import Route from "lucide-react-native/icons/route";
import SprayCan from "lucide-react-native/icons/spray-can";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/shared/ui/states/EmptyState";

const kinds = {
  murals: { icon: SprayCan, tone: "accent", actionKey: "common.addMural", path: "/upload" },
  routes: { icon: Route, tone: "route", actionKey: "profile.addRoute", path: "/route-builder" },
  seen: { icon: Eye, tone: "route", actionKey: "profile.exploreMap", path: "/" },
} as const;

type EmptyContentProps = {
  kind: keyof typeof kinds;
  /** Set when the list belongs to another user. */
  ownerName?: string;
};

export const EmptyContent = ({ kind, ownerName }: EmptyContentProps) => {
  const { t } = useTranslation();
  const { icon, tone, actionKey, path } = kinds[kind];
  const title = t(`profile.empty.${kind}.title`);

  if (ownerName !== undefined && kind !== "seen") {
    const message = t(`profile.empty.${kind}.other`, { name: ownerName });
    return <EmptyState icon={icon} tone="neutral" title={title} message={message} />;
  }
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={title}
      message={t(`profile.empty.${kind}.own`)}
      action={{ label: t(actionKey), onPress: () => router.navigate(path) }}
    />
  );
};
