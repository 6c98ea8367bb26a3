import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from "axios";

export type FakeRequest = {
  method: string;
  path: string;
  /** The values of the route's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, string>;
  /** The parsed JSON, or the fields of a multipart form. */
  body: Record<string, unknown>;
  headers: Record<string, unknown>;
};

type Handler = (request: FakeRequest) => unknown;

/** Returned by a handler to answer with an error. */
export class FakeFailure {
  constructor(
    readonly status: number | "network" | "timeout",
    readonly body?: object,
  ) {}
}

export const replyWithError = (status: number, code = "error", fields = {}) =>
  new FakeFailure(status, { code, message: code, fields });

export const dropConnection = () => new FakeFailure("network");

export const timeOut = () => new FakeFailure("timeout");

const matchRoute = (route: string, { method, path }: FakeRequest) => {
  const match = new RegExp(`^${route.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(
    `${method} ${path}`,
  );
  return match && { ...match.groups };
};

const parseBody = (data: unknown): Record<string, unknown> => {
  if (data instanceof FormData) return Object.fromEntries(data.entries());
  return typeof data === "string" ? JSON.parse(data) : {};
};

const parseRequest = (config: InternalAxiosRequestConfig): FakeRequest => {
  const url = new URL(config.url ?? "");
  return {
    method: (config.method ?? "get").toUpperCase(),
    path: url.pathname,
    params: {},
    query: Object.fromEntries(url.searchParams),
    body: parseBody(config.data),
    headers: config.headers.toJSON(),
  };
};

const toAxiosError = ({ status, body }: FakeFailure, config: InternalAxiosRequestConfig) => {
  if (status === "network") return new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  if (status === "timeout") return new AxiosError("Timeout", AxiosError.ECONNABORTED, config);
  const response = { status, statusText: "", data: body, headers: {}, config };
  return new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
};

/** An axios adapter that answers from handlers. Routes read like `GET /murals/:id`. */
export const createFakeApi = (getIsOnline: () => boolean) => {
  const handlers: { route: string; handler: Handler }[] = [];
  const requests: FakeRequest[] = [];

  const respond = async (request: FakeRequest): Promise<unknown> => {
    if (!getIsOnline()) return dropConnection();
    requests.push(request);
    for (const { route, handler } of handlers) {
      const params = matchRoute(route, request);
      if (params) return handler({ ...request, params });
    }
    return replyWithError(400, "no_fake_handler");
  };

  const adapter: AxiosAdapter = async (config) => {
    const data = await respond(parseRequest(config));
    if (data instanceof FakeFailure) throw toAxiosError(data, config);
    return { status: 200, statusText: "OK", data, headers: {}, config };
  };

  return {
    adapter,
    /** Answers `route` with a body, a `FakeFailure` or a handler's result. The latest call wins. */
    on: (route: string, response: Handler | object) => {
      const handler = typeof response === "function" ? (response as Handler) : () => response;
      handlers.unshift({ route, handler });
    },
    /** The requests to `route` that reached the server, oldest first. */
    getRequests: (route: string) => requests.filter((request) => matchRoute(route, request)),
    reset: () => {
      handlers.length = 0;
      requests.length = 0;
    },
  };
};
