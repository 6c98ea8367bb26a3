import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { getPagedRows } from "@/lib/api/usePagedQuery";
import type { Coordinates } from "@/lib/geo/coordinates";
import { ArtistRail } from "@/pages/search/components/browse-list/ArtistRail";
import { RailSkeleton } from "@/pages/search/components/browse-list/RailSkeleton";
import { RouteRail } from "@/pages/search/components/browse-list/RouteRail";
import { StyleRail } from "@/pages/search/components/browse-list/StyleRail";
import { useBrowseQueries } from "@/pages/search/components/browse-list/useBrowseQueries";
import { ListOriginNote } from "@/pages/search/components/list-origin-note/ListOriginNote";
import { NoMurals } from "@/pages/search/components/no-murals/NoMurals";
import { SectionTitle } from "@/pages/search/components/section-title/SectionTitle";
import { useResultListProps } from "@/pages/search/hooks/useResultListProps";
import { MuralGrid } from "@/shared/cards/mural-grid/MuralGrid";

type BrowseListProps = { origin: Coordinates; header: ReactNode };

/** What Search shows before anything is typed. A section that fails or is empty is left out. */
export const BrowseList = ({ origin, header }: BrowseListProps) => {
  const { t } = useTranslation();
  const { styles, routes, artists, murals, isFarFromMurals } = useBrowseQueries(origin);
  const listProps = useResultListProps<MuralSummary>(null);
  const hasMurals = murals.isPending || getPagedRows(murals.data).length > 0;

  return (
    <MuralGrid
      {...listProps}
      query={murals}
      ListHeaderComponent={
        <>
          {header}
          {styles.isPending && <RailSkeleton width={136} height={96} />}
          {styles.data && <StyleRail covers={styles.data.results} />}
          {routes.isPending && <RailSkeleton width={280} height={176} />}
          {routes.data && <RouteRail routes={getPagedRows(routes.data)} />}
          {artists.isPending && <RailSkeleton width={148} height={204} />}
          {artists.data && <ArtistRail artists={getPagedRows(artists.data)} />}
          {hasMurals && (
            <>
              <SectionTitle
                title={t(isFarFromMurals ? "search.browse.popular" : "search.browse.popularNearby")}
              />
              <ListOriginNote />
            </>
          )}
        </>
      }
      empty={<NoMurals />}
    />
  );
};
