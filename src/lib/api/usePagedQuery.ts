import {
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  useInfiniteQuery,
} from "@tanstack/react-query";

export type Page<Row> = { results: Row[]; next_cursor: string | null };

/** The generated `...InfiniteOptions()`, which leave the result type of `select` unresolved. */
export type PagedOptions<Response, QueryError, Key extends QueryKey, PageParameter> = Omit<
  UseInfiniteQueryOptions<Response, QueryError, unknown, Key, PageParameter>,
  "select"
>;

export const getCursorOptions = <PageParameter>() => ({
  // The generated query function reads an object as request options and a string as the cursor.
  initialPageParam: {} as PageParameter,
  getNextPageParam: (page: Page<unknown>) => page.next_cursor as PageParameter | null,
});

/** Runs the generated `...InfiniteOptions()` of a cursor-paged list. */
export const usePagedQuery = <
  Response extends Page<unknown>,
  QueryError,
  Key extends QueryKey,
  PageParameter,
>(
  options: PagedOptions<Response, QueryError, Key, PageParameter>,
  { shouldKeepPreviousRows = false } = {},
) =>
  useInfiniteQuery<Response, QueryError, InfiniteData<Response>, Key, PageParameter>({
    // A previous empty list is not kept: it would read as the result of the new query.
    placeholderData: (data) =>
      shouldKeepPreviousRows && data?.pages[0]?.results.length ? data : undefined,
    ...options,
    ...getCursorOptions<PageParameter>(),
  });

export const getPagedRows = <Row>(data: InfiniteData<Page<Row>> | undefined): Row[] =>
  data?.pages.flatMap((page) => page.results) ?? [];
