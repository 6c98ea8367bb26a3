import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useRefreshControl } from "@/shared/hooks/useRefreshControl";
import { NextPageFooter } from "@/shared/ui/paged-list/NextPageFooter";
import {
  QueryPlaceholder,
  type QueryPlaceholderProps,
  type QueryStatus,
} from "@/shared/ui/query-state/QueryPlaceholder";
import { spacing } from "@/theme/scales";

/** The part of a `useInfiniteQuery` result that the list reads. */
export type PagedQuery<Item> = QueryStatus & {
  data: { pages: { results: Item[] }[] } | undefined;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
};

export type PagedListProps<Item> = Omit<FlashListProps<Item>, "data"> &
  Omit<QueryPlaceholderProps, "query"> & {
    /** Shown when the query has no rows, usually an `EmptyState`. */
    empty: ReactElement;
    ref?: Ref<FlashListRef<Item>>;
  } & (
    | { query: PagedQuery<Item>; items?: undefined }
    // `items` replaces the query's rows, to add pending writes or section headers.
    | { query: PagedQuery<unknown>; items: Item[] }
  );

/** A FlashList over a cursor-paged query, with every state and pull to refresh. */
export const PagedList = <Item,>(props: PagedListProps<Item>) => {
  const { query, items, empty, skeleton, errorTitle, contentContainerStyle, ...listProps } = props;
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const rows = props.items ? props.items : props.query.data?.pages.flatMap((page) => page.results);
  const isOnlySkeleton =
    !query.data && !query.error && !rows?.length && !listProps.ListHeaderComponent;

  const loadNextPage = () => {
    const isIdle = query.fetchStatus === "idle" && !query.isFetchNextPageError;
    if (query.hasNextPage && isIdle) query.fetchNextPage();
  };

  return (
    <FlashList
      data={rows}
      scrollEnabled={!isOnlySkeleton}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      ListEmptyComponent={
        query.data ? (
          empty
        ) : (
          <QueryPlaceholder query={query} skeleton={skeleton} errorTitle={errorTitle} />
        )
      }
      ListFooterComponent={
        <NextPageFooter
          isLoading={query.isFetchingNextPage}
          hasFailed={query.isFetchNextPageError}
          onRetry={() => query.fetchNextPage()}
        />
      }
      {...listProps}
      contentContainerStyle={StyleSheet.flatten([
        { paddingBottom: bottom + spacing.lg },
        !rows?.length && { flexGrow: 1 },
        contentContainerStyle,
      ])}
    />
  );
};
