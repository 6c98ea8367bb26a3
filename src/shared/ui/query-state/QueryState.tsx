import type { ReactNode } from "react";
import { isNotFoundError } from "@/lib/api/errors";
import {
  QueryPlaceholder,
  type QueryPlaceholderProps,
  type QueryStatus,
} from "@/shared/ui/query-state/QueryPlaceholder";

type QueryStateProps<Data> = QueryPlaceholderProps & {
  query: QueryStatus & { data: Data | undefined };
  children: (data: Data) => ReactNode;
};

/** Renders `children` with the query's data, cached data included, or the state that explains its absence. */
export const QueryState = <Data,>({ children, ...props }: QueryStateProps<Data>) => {
  const { data, error } = props.query;
  return data === undefined || isNotFoundError(error) ? (
    <QueryPlaceholder {...props} />
  ) : (
    children(data)
  );
};
