import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { UserResult } from "@/lib/api/generated/types.gen";
import { useUserId } from "@/lib/auth/session-store";
import { ArtistCard } from "@/pages/search/components/browse-list/ArtistCard";
import { Rail } from "@/pages/search/components/rail/Rail";
import { SectionTitle } from "@/pages/search/components/section-title/SectionTitle";

const MAXIMUM_ARTIST_COUNT = 10;

/** Artists that the user does not follow. One followed here stays, so that its card can undo it. */
export const ArtistRail = ({ artists }: { artists: UserResult[] }) => {
  const { t } = useTranslation();
  const userId = useUserId();
  const [followedIds] = useState(() =>
    artists.filter((artist) => artist.follow_status !== "none").map(({ id }) => id),
  );
  const suggestions = artists.filter(({ id }) => id !== userId && !followedIds.includes(id));

  if (suggestions.length === 0) return null;

  return (
    <>
      <SectionTitle
        title={t("search.browse.artists")}
        action={{ label: t("common.seeAll"), onPress: () => router.setParams({ tab: "artists" }) }}
      />
      <Rail>
        {suggestions.slice(0, MAXIMUM_ARTIST_COUNT).map((artist) => (
          <ArtistCard key={artist.id} artist={artist} />
        ))}
      </Rail>
    </>
  );
};
