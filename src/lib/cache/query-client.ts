import { notifyManager, QueryClient } from "@tanstack/react-query";
import { toFailure } from "@/lib/api/errors";
import { getIsOnline } from "@/lib/network/connection-store";

// A timeout is not retried: after 15 s the screen shows its cached data or the error.
const shouldRetry = (failureCount: number, error: unknown): boolean => {
  const { code, isRefusal } = toFailure(error);
  return failureCount < 1 && getIsOnline() && !isRefusal && code !== "timeout";
};

// With the default timer, a row would render once after losing its pending write and before
// receiving the result.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // An offline query fails instead of pausing, so screens have no fourth state to handle.
      networkMode: "always",
      refetchOnReconnect: true,
      retry: shouldRetry,
      staleTime: 30_000,
      // query-persistence.ts evicts from memory and disk together.
      gcTime: Number.POSITIVE_INFINITY,
    },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});
