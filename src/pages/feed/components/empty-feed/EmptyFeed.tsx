import { router } from "expo-router";
import Newspaper from "lucide-react-native/icons/newspaper";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { useMe } from "@/lib/auth/useMe";
import { SuggestedArtists } from "@/pages/feed/components/suggested-artists/SuggestedArtists";
import { EmptyState } from "@/shared/ui/states/EmptyState";

export const EmptyFeed = () => {
  const { t } = useTranslation();
  const isFollowingAnyone = Boolean(useMe().data?.following_count);
  const state = isFollowingAnyone ? "quiet" : "prompt";

  return (
    <>
      <EmptyState
        icon={isFollowingAnyone ? Newspaper : UserPlus}
        title={t(`feed.${state}.title`)}
        message={t(`feed.${state}.message`)}
        action={{
          label: t("feed.prompt.action"),
          onPress: () => router.navigate("/search?tab=artists"),
        }}
      />
      <SuggestedArtists />
    </>
  );
};
