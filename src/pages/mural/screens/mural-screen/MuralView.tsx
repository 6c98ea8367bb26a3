import Ellipsis from "lucide-react-native/icons/ellipsis";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionRow } from "@/pages/mural/components/action-row/ActionRow";
import { ArtistRow } from "@/pages/mural/components/artist-row/ArtistRow";
import { CollapsingHeader } from "@/pages/mural/components/collapsing-header/CollapsingHeader";
import { LatestComments } from "@/pages/mural/components/latest-comments/LatestComments";
import { LocationMap } from "@/pages/mural/components/location-map/LocationMap";
import { MissingDetails } from "@/pages/mural/components/missing-details/MissingDetails";
import { MuralAbout } from "@/pages/mural/components/mural-about/MuralAbout";
import { MuralFooter } from "@/pages/mural/components/mural-footer/MuralFooter";
import { MuralHeading } from "@/pages/mural/components/mural-heading/MuralHeading";
import { MuralNotices } from "@/pages/mural/components/mural-notices/MuralNotices";
import { PhotoCarousel } from "@/pages/mural/components/photo-carousel/PhotoCarousel";
import { PresencePanel } from "@/pages/mural/components/presence-panel/PresencePanel";
import { PublicationNotice } from "@/pages/mural/components/publication-notice/PublicationNotice";
import { RelatedMurals } from "@/pages/mural/components/related-murals/RelatedMurals";
import { useHeroHeight } from "@/pages/mural/hooks/useHeroHeight";
import type { MuralState } from "@/pages/mural/hooks/useMural";
import { getIsShareable, shareMural, showMuralMenu } from "@/pages/mural/mural-menu";
import { useRefreshControl } from "@/shared/hooks/useRefreshControl";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { Column } from "@/shared/ui/column/Column";
import type { QueryStatus } from "@/shared/ui/query-state/QueryPlaceholder";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";
import { screenMargin, spacing } from "@/theme/scales";

type MuralViewProps = MuralState & { query: QueryStatus };

export const MuralView = ({ mural, source, writes, query }: MuralViewProps) => {
  const { t } = useTranslation();
  const heroHeight = useHeroHeight();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const refreshControl = useRefreshControl(query.refetch, useSafeAreaInsets().top);
  const isComplete = source === "detail";

  return (
    <Screen isFullBleed>
      <CollapsingHeader
        title={mural.title}
        scrollOffset={scrollOffset}
        actions={[
          getIsShareable(mural) && {
            icon: Share2,
            label: t("common.share"),
            onPress: () => shareMural(mural),
          },
          source !== "outbox" && {
            icon: Ellipsis,
            label: t("common.more"),
            isDisabled: !isComplete,
            onPress: () => showMuralMenu(mural),
          },
        ]}
      />
      <ScrollBody
        isFullBleed
        onScroll={handleScroll}
        scrollEventThrottle={16}
        refreshControl={refreshControl}
      >
        <PhotoCarousel mural={mural} height={heroHeight} />
        <Column gap="lg" style={styles.content}>
          <OfflineBanner style={styles.banner} />
          <PublicationNotice mural={mural} writes={writes} />
          <MuralHeading mural={mural} />
          <MuralNotices mural={mural} />
          <Column gap="md">
            <ArtistRow mural={mural} canFollow={isComplete} />
            {source !== "outbox" && <ActionRow mural={mural} />}
          </Column>
          {source === "list" ? <MissingDetails query={query} /> : <MuralAbout mural={mural} />}
          <LocationMap mural={mural} />
          {isComplete && (
            <>
              <PresencePanel mural={mural} />
              <LatestComments mural={mural} />
              <RelatedMurals mural={mural} />
            </>
          )}
        </Column>
      </ScrollBody>
      <MuralFooter mural={mural} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingHorizontal: screenMargin },
  banner: { margin: 0 },
});
