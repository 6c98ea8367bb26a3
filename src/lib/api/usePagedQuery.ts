import {
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  useInfiniteQuery,
} from "@tanstack/react-query";

type Page<Row> = { results: Row[]; next_cursor: string | null };

/** Runs the generated `...InfiniteOptions()` of a cursor-paged list. */
export const usePagedQuery = <
  Response extends Page<unknown>,
  QueryError,
  Key extends QueryKey,
  PageParameter,
>(
  // The generated options leave the result type of `select` unresolved.
  options: Omit<
    UseInfiniteQueryOptions<Response, QueryError, unknown, Key, PageParameter>,
    "select"
  >,
  { shouldKeepPreviousRows = false } = {},
) =>
  useInfiniteQuery<Response, QueryError, InfiniteData<Response>, Key, PageParameter>({
    // A previous empty list is not kept: it would read as the result of the new query.
    placeholderData: (data) =>
      shouldKeepPreviousRows && data?.pages[0]?.results.length ? data : undefined,
    ...options,
    // The generated query function reads an object as request options and a string as the cursor.
    initialPageParam: {} as PageParameter,
    getNextPageParam: (page) => page.next_cursor as PageParameter | null,
  });

export const getPagedRows = <Row>(data: InfiniteData<Page<Row>> | undefined): Row[] =>
  data?.pages.flatMap((page) => page.results) ?? [];
