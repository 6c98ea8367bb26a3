import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isConnectionError, isNotFoundError } from "@/lib/api/errors";
import { RowsSkeleton } from "@/shared/ui/skeleton/RowsSkeleton";
import { ErrorState } from "@/shared/ui/states/ErrorState";
import { NotAvailableState } from "@/shared/ui/states/NotAvailableState";
import { OfflineState } from "@/shared/ui/states/OfflineState";

export type QueryStatus = Pick<UseQueryResult<unknown, unknown>, "error" | "fetchStatus"> & {
  refetch: () => unknown;
};

export type QueryPlaceholderProps = {
  query: QueryStatus;
  skeleton?: ReactNode;
  /** What failed, in the user's words. */
  errorTitle?: string;
};

/** What a query without data shows: not available, offline, an error, or its skeleton. */
export const QueryPlaceholder = ({ query, skeleton, errorTitle }: QueryPlaceholderProps) => {
  const { t } = useTranslation();
  const { error, fetchStatus, refetch } = query;
  const hasFailed = !!error && fetchStatus === "idle";

  if (isNotFoundError(error)) return <NotAvailableState />;
  if (hasFailed && isConnectionError(error)) return <OfflineState onRetry={refetch} />;
  if (hasFailed) return <ErrorState title={errorTitle} onRetry={refetch} />;

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={{ flexGrow: 1 }}>
      {skeleton ?? <RowsSkeleton />}
    </View>
  );
};
