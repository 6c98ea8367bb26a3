import Clock from "lucide-react-native/icons/clock";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import type { Profile } from "@/lib/api/generated/types.gen";
import { useUserFollow } from "@/lib/outbox/toggles";
import { EmptyContent } from "@/pages/profile/components/empty-content/EmptyContent";
import type { ProfileTab } from "@/pages/profile/components/profile-list/useProfileRows";
import { EmptyState } from "@/shared/ui/states/EmptyState";

export const EmptyProfileTab = ({ profile, tab }: { profile: Profile; tab: ProfileTab }) => {
  const { t } = useTranslation();
  const name = profile.user.display_name;
  const isRequested = useUserFollow(profile.user).status === "pending";

  if (profile.can_view_content) {
    return (
      <EmptyContent
        kind={tab === "map" ? "murals" : tab}
        ownerName={profile.is_own ? undefined : name}
      />
    );
  }
  return (
    <EmptyState
      tone="neutral"
      icon={isRequested ? Clock : Lock}
      title={t(isRequested ? "profile.locked.requestedTitle" : "profile.locked.title")}
      message={t(isRequested ? "profile.locked.requestedMessage" : "profile.locked.message", {
        name,
      })}
    />
  );
};
