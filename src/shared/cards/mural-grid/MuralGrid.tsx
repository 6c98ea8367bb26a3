import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { getCellStyle } from "@/shared/cards/mural-grid/grid-layout";
import { MuralGridSkeleton } from "@/shared/cards/mural-grid/MuralGridSkeleton";
import { MuralTile } from "@/shared/cards/mural-tile/MuralTile";
import { PagedList, type PagedListProps, type PagedQuery } from "@/shared/ui/paged-list/PagedList";

type MuralGridProps = Omit<PagedListProps<MuralSummary>, "renderItem" | "query" | "items"> & {
  query: PagedQuery<MuralSummary>;
  items?: MuralSummary[];
  /** Three columns of bare photos, instead of two with titles. */
  isPhotoOnly?: boolean;
};

export const MuralGrid = ({ isPhotoOnly = false, items, query, ...props }: MuralGridProps) => (
  <PagedList
    numColumns={isPhotoOnly ? 3 : 2}
    skeleton={<MuralGridSkeleton isPhotoOnly={isPhotoOnly} />}
    keyExtractor={(mural: MuralSummary) => mural.id}
    renderItem={({ item, index }) => (
      <MuralTile mural={item} isPhotoOnly={isPhotoOnly} style={getCellStyle(index, isPhotoOnly)} />
    )}
    {...props}
    {...(items ? { query, items } : { query })}
  />
);
