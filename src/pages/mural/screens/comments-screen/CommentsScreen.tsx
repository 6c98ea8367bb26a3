import type { FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isNotFoundError } from "@/lib/api/errors";
import { listCommentsInfiniteOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { Comment } from "@/lib/api/generated/types.gen";
import { getPagedRows, usePagedQuery } from "@/lib/api/usePagedQuery";
import { useLiveComments } from "@/lib/realtime/useRealtime";
import { type CommentEntry, useCommentEntries } from "@/pages/mural/comments/useComments";
import { CommentComposer } from "@/pages/mural/components/comment-composer/CommentComposer";
import { CommentRow } from "@/pages/mural/components/comment-row/CommentRow";
import { useMural } from "@/pages/mural/hooks/useMural";
import { MuralRow } from "@/shared/cards/mural-row/MuralRow";
import { OfflineBanner } from "@/shared/offline/offline-banner/OfflineBanner";
import { Column } from "@/shared/ui/column/Column";
import { Divider } from "@/shared/ui/divider/Divider";
import { Footer } from "@/shared/ui/footer/Footer";
import { Header } from "@/shared/ui/header/Header";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { Screen } from "@/shared/ui/screen/Screen";
import { RowsSkeleton } from "@/shared/ui/skeleton/RowsSkeleton";
import { EmptyState } from "@/shared/ui/states/EmptyState";
import { NotAvailableState } from "@/shared/ui/states/NotAvailableState";
import { screenMargin, spacing } from "@/theme/scales";

export const CommentsScreen = ({ muralId }: { muralId: string }) => {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<CommentEntry>>(null);
  const [editedComment, setEditedComment] = useState<Comment>();
  const detail = useMural(muralId).state?.mural;
  const query = usePagedQuery(listCommentsInfiniteOptions({ path: { mural_id: muralId } }));
  const isAvailable = !isNotFoundError(query.error);
  // The mural's latest comments are the fallback until the first page arrives, and offline.
  const comments = query.data ? getPagedRows(query.data) : (detail?.latest_comments ?? []);
  const entries = useCommentEntries(muralId, comments);
  const mural = { id: muralId, title: detail?.title ?? "" };
  useLiveComments(muralId);

  const finishWriting = () => {
    if (!editedComment) listRef.current?.scrollToOffset({ offset: 0, animated: true });
    setEditedComment(undefined);
  };

  return (
    <Screen>
      <Header title={t("mural.comments.title")} />
      <OfflineBanner />
      {isAvailable ? (
        <>
          <PagedList
            ref={listRef}
            query={query}
            items={entries}
            keyExtractor={({ comment }) => comment.id}
            renderItem={({ item }) => (
              <View style={styles.row}>
                <CommentRow mural={mural} entry={item} onEdit={setEditedComment} />
              </View>
            )}
            ListHeaderComponent={
              detail && (
                <Column gap="sm" style={styles.header}>
                  <MuralRow mural={detail} onPress={() => router.dismissTo(`/m/${muralId}`)} />
                  <Divider />
                </Column>
              )
            }
            skeleton={<RowsSkeleton hasAvatar />}
            errorTitle={t("mural.comments.loadError")}
            empty={
              <EmptyState
                icon={MessageCircle}
                title={t("mural.comments.emptyTitle")}
                message={t("mural.comments.emptyMessage")}
              />
            }
          />
          <Footer>
            <CommentComposer
              key={editedComment?.id}
              mural={mural}
              editedComment={editedComment}
              onFinish={finishWriting}
            />
          </Footer>
        </>
      ) : (
        <NotAvailableState />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  row: { paddingHorizontal: screenMargin },
});
