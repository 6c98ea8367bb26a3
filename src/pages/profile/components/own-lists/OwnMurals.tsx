import { StyleSheet, View } from "react-native";
import { listOwnMuralsInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { getPagedRows, usePagedQuery } from "@/lib/api/usePagedQuery";
import { type PendingMural, usePendingMurals } from "@/lib/outbox/pending-murals";
import { EmptyContent } from "@/pages/profile/components/empty-content/EmptyContent";
import { OwnItemRow, type OwnItemState } from "@/pages/profile/components/own-lists/OwnItemRow";
import { WriteStatus } from "@/shared/offline/write-status/WriteStatus";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { screenMargin, spacing } from "@/theme/scales";

type OwnMural = { mural: MuralSummary; write?: PendingMural["write"] };

const getMuralState = (mural: MuralSummary): OwnItemState => {
  if (mural.status === "hidden") return "hidden";
  if (mural.published_at === null) return "unpublished";
  return mural.is_gone ? "gone" : "published";
};

const renderRow = ({ item: { mural, write } }: { item: OwnMural }) => (
  <View>
    <OwnItemRow
      item={mural}
      photo={mural.cover_photo}
      path={`/m/${mural.id}`}
      {...(!write && { state: getMuralState(mural), editPath: `/m/${mural.id}/edit` })}
    />
    {write && (
      <View style={styles.status}>
        <WriteStatus write={write} />
      </View>
    )}
  </View>
);

export const OwnMurals = () => {
  const query = usePagedQuery(listOwnMuralsInfiniteOptions());
  const pendingMurals = usePendingMurals();
  // The server lists a mural before its photos have finished uploading.
  const storedMurals = getPagedRows(query.data)
    .filter(({ id }) => !pendingMurals.some(({ mural }) => mural.id === id))
    .map((mural): OwnMural => ({ mural }));

  return (
    <PagedList
      query={query}
      items={[...pendingMurals, ...storedMurals]}
      empty={<EmptyContent kind="murals" />}
      keyExtractor={({ mural }) => mural.id}
      renderItem={renderRow}
    />
  );
};

const styles = StyleSheet.create({
  status: { paddingHorizontal: screenMargin, paddingBottom: spacing.md },
});
