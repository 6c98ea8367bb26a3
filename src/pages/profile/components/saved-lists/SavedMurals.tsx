import { getSavedMuralsOptions } from "@/lib/api/favourites";
import { getPagedRows, usePagedQuery } from "@/lib/api/usePagedQuery";
import { NothingSaved } from "@/pages/profile/components/saved-lists/NothingSaved";
import { useSavedRows } from "@/pages/profile/components/saved-lists/useSavedRows";
import { MuralGrid } from "@/shared/cards/mural-grid/MuralGrid";

export const SavedMurals = () => {
  const query = usePagedQuery(getSavedMuralsOptions());
  const murals = useSavedRows(getPagedRows(query.data), "neighbourhood");

  return <MuralGrid query={query} items={murals} empty={<NothingSaved />} />;
};
