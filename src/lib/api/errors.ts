import { isAxiosError } from "axios";
import type { ErrorBody } from "@/lib/api/generated/types.gen";

/** Any error, reduced to what the app acts on. It is JSON, so the outbox can store it. */
export type Failure = {
  /** The server's code, or `offline`, `timeout`, `server_error`, `storage_full` or `unknown`. */
  code: string;
  status: number | null;
  fields: ErrorBody["fields"];
  /** True if the server refused the request itself, so that repeating it cannot help. */
  isRefusal: boolean;
};

export class StorageFullError extends Error {}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

// For responses without our error body, such as a proxy's.
const CODES_BY_STATUS: Record<number, string> = {
  404: "not_found",
  408: "timeout",
  413: "body_too_large",
  429: "throttled",
};

const createLocalFailure = (code: string): Failure => ({
  code,
  status: null,
  fields: {},
  isRefusal: false,
});

export const toFailure = (error: unknown): Failure => {
  if (error instanceof StorageFullError) return createLocalFailure("storage_full");
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return createLocalFailure("unknown");
  if (!error.response) {
    const isTimeout = error.code === "ECONNABORTED" || error.code === "ETIMEDOUT";
    return createLocalFailure(isTimeout ? "timeout" : "offline");
  }
  const { status, data } = error.response;
  return {
    code: data?.code ?? CODES_BY_STATUS[status] ?? (status >= 500 ? "server_error" : "unknown"),
    status,
    fields: data?.fields ?? {},
    isRefusal: status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status),
  };
};

export const isNotFoundError = (error: unknown): boolean => toFailure(error).status === 404;

/** True if the server did not answer: no connection, or a timeout. */
export const isConnectionError = (error: unknown): boolean =>
  ["offline", "timeout"].includes(toFailure(error).code);
