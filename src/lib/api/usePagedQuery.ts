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
  options: UseInfiniteQueryOptions<
    Response,
    QueryError,
    InfiniteData<Response>,
    Key,
    PageParameter
  >,
) =>
  useInfiniteQuery({
    ...options,
    // The generated query function reads an object as request options and a string as the cursor.
    initialPageParam: {} as PageParameter,
    getNextPageParam: (page) => page.next_cursor as PageParameter | null,
  });

export const getPagedRows = <Row>(data: InfiniteData<Page<Row>> | undefined): Row[] =>
  data?.pages.flatMap((page) => page.results) ?? [];
