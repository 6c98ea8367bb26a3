import { useTranslation } from "react-i18next";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { calculateDistance } from "@/lib/geo/coordinates";
import { useLocationStore } from "@/lib/geo/user-location";
import { useFormatters } from "@/lib/i18n/formatters";

type Credit = { artist: { handle: string } | null; artist_name: string };

/** "@handle" for a linked artist, the free-text name, or "Unknown artist". */
export const useArtistName = ({ artist, artist_name }: Credit): string => {
  const { t } = useTranslation();
  return artist ? `@${artist.handle}` : artist_name || t("common.unknownArtist");
};

/** The server's distance if the list has one, or else the distance from the user, if known. */
export const useDistanceText = (
  mural: Pick<MuralSummary, "lat" | "lng"> & { distance_m?: number | null },
): string | undefined => {
  const { formatDistance } = useFormatters();
  return useLocationStore(({ position }) => {
    const meters = mural.distance_m ?? (position && calculateDistance(position, mural));
    return meters === null ? undefined : formatDistance(meters);
  });
};
