import { listSavedMuralsInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { getPagedRows, usePagedQuery } from "@/lib/api/usePagedQuery";
import { NothingSaved } from "@/pages/profile/components/saved-lists/NothingSaved";
import { useSavedRows } from "@/pages/profile/components/saved-lists/useSavedRows";
import { MuralGrid } from "@/shared/cards/mural-grid/MuralGrid";

export const SavedMurals = () => {
  const query = usePagedQuery(listSavedMuralsInfiniteOptions());
  const murals = useSavedRows(getPagedRows(query.data), "neighbourhood");

  return <MuralGrid query={query} items={murals} empty={<NothingSaved />} />;
};
