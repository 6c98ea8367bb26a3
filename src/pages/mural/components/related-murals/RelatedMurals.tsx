import { useTranslation } from "react-i18next";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { calculateDistance } from "@/lib/geo/coordinates";
import { useFormatters } from "@/lib/i18n/formatters";
import { MuralRail } from "@/pages/mural/components/related-murals/MuralRail";
import { openArtistWorks } from "@/pages/mural/mural-links";

export const RelatedMurals = ({ mural }: { mural: MuralDetail }) => {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  return (
    <>
      <MuralRail
        title={t("mural.nearby")}
        murals={mural.nearby}
        formatDetail={(other) => formatDistance(calculateDistance(mural, other))}
      />
      <MuralRail
        title={t("mural.moreByArtist")}
        action={{ label: t("common.seeAll"), onPress: () => openArtistWorks(mural) }}
        murals={mural.more_by_artist}
        formatDetail={(other) => other.neighbourhood || other.address}
      />
    </>
  );
};
