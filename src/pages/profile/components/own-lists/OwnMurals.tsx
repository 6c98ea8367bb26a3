import { listOwnMuralsInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { getPagedRows, usePagedQuery } from "@/lib/api/usePagedQuery";
import { usePendingMurals } from "@/lib/outbox/pending-murals";
import { EmptyContent } from "@/pages/profile/components/empty-content/EmptyContent";
import {
  mergePendingRows,
  type OwnRow,
} from "@/pages/profile/components/own-lists/merge-pending-rows";
import { OwnItemRow, type OwnItemState } from "@/pages/profile/components/own-lists/OwnItemRow";
import { PagedList } from "@/shared/ui/paged-list/PagedList";

const getMuralState = (mural: MuralSummary): OwnItemState => {
  if (mural.status === "hidden") return "hidden";
  if (mural.published_at === null) return "unpublished";
  return mural.is_gone ? "gone" : "published";
};

export const OwnMurals = () => {
  const query = usePagedQuery(listOwnMuralsInfiniteOptions());
  const pendingRows = usePendingMurals().map(({ mural, write }) => ({ item: mural, write }));
  const rows = mergePendingRows(getPagedRows(query.data), pendingRows);

  return (
    <PagedList<OwnRow<MuralSummary>>
      query={query}
      items={rows}
      empty={<EmptyContent kind="murals" />}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: row }) => (
        <OwnItemRow
          {...row}
          photo={row.item.cover_photo}
          state={getMuralState(row.item)}
          path={`/m/${row.item.id}`}
          editPath={`/m/${row.item.id}/edit`}
        />
      )}
    />
  );
};
