import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { isNotFoundError } from "@/lib/api/errors";
import { OwnLinks } from "@/pages/profile/components/own-links/OwnLinks";
import { ProfileBar } from "@/pages/profile/components/profile-bar/ProfileBar";
import { ProfileList } from "@/pages/profile/components/profile-list/ProfileList";
import { ProfileSkeleton } from "@/pages/profile/components/profile-skeleton/ProfileSkeleton";
import { useProfile } from "@/pages/profile/screens/profile-screen/useProfile";
import { QueryPlaceholder } from "@/shared/ui/query-state/QueryPlaceholder";
import { Screen } from "@/shared/ui/screen/Screen";
import { screenMargin } from "@/theme/scales";

type ProfileScreenProps = {
  handle: string;
  /** The Profile tab has no Back button. */
  isTab?: boolean;
};

export const ProfileScreen = ({ handle, isTab = false }: ProfileScreenProps) => {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const query = useProfile(handle);
  const [isCoverVisible, setIsCoverVisible] = useState(true);
  const profile = isNotFoundError(query.error) ? undefined : query.data;

  return (
    <Screen isFullBleed>
      <ProfileBar profile={profile} isTab={isTab} isOpaque={!isCoverVisible} />
      {profile ? (
        <ProfileList
          profile={profile}
          onRefresh={query.refetch}
          onCoverVisibilityChange={setIsCoverVisible}
        />
      ) : (
        <ScrollView
          scrollEnabled={query.isError}
          contentContainerStyle={{ flexGrow: 1, paddingTop: top }}
        >
          <QueryPlaceholder
            query={query}
            skeleton={<ProfileSkeleton />}
            errorTitle={t("profile.errorTitle")}
          />
          {/* Favourites and pending uploads are on the phone, even when the profile is not. */}
          {isTab && query.isError && (
            <View style={{ padding: screenMargin }}>
              <OwnLinks requestCount={0} />
            </View>
          )}
        </ScrollView>
      )}
    </Screen>
  );
};
