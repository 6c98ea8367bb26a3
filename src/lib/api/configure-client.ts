import { CanceledError, type InternalAxiosRequestConfig, isAxiosError } from "axios";
import { getApiUrl } from "@/lib/api/api-url";
import { client } from "@/lib/api/generated/client.gen";
import { refreshAccessToken } from "@/lib/auth/refresh-access-token";
import { getSession, type Session } from "@/lib/auth/session-store";
import { getLanguage } from "@/lib/i18n/language-store";

const REQUEST_TIMEOUT_MS = 15_000;

type RequestConfig = InternalAxiosRequestConfig & { session?: Session | null; isReplay?: boolean };

// These calls carry their credential in the body, and an expired bearer token would fail them.
const ANONYMOUS_PATHS = ["/auth/", "/dev/"];

const getIsAuthorized = (url = "") =>
  url.startsWith(getApiUrl("/")) &&
  !ANONYMOUS_PATHS.some((path) => url.startsWith(getApiUrl(path)));

const addHeaders = (config: RequestConfig): RequestConfig => {
  config.headers.set("Accept-Language", getLanguage());
  config.session = getIsAuthorized(config.url) ? getSession() : null;
  if (config.session) config.headers.set("Authorization", `Bearer ${config.session.access}`);
  return config;
};

/** Keeps one user's response out of the next user's cache, and stops their multi-step writes. */
const assertSameSession = ({ session }: RequestConfig): void => {
  if (session && session.instance !== getSession()?.instance) {
    throw new CanceledError("The session ended while the request was in flight.");
  }
};

const replayAfterRefresh = async (error: unknown) => {
  if (!isAxiosError(error) || !error.config) throw error;
  const config: RequestConfig = error.config;
  assertSameSession(config);
  if (error.response?.status !== 401 || !config.session || config.isReplay) throw error;

  await refreshAccessToken(config.session.access);
  assertSameSession(config);
  config.isReplay = true;
  return client.instance.request(config);
};

export const configureApiClient = (): void => {
  const { request, response } = client.instance.interceptors;
  client.setConfig({ baseURL: getApiUrl(), timeout: REQUEST_TIMEOUT_MS });
  request.clear();
  response.clear();
  request.use(addHeaders, null, { synchronous: true });
  response.use((result) => {
    assertSameSession(result.config);
    return result;
  }, replayAfterRefresh);
};
