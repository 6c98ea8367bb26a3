import Constants from "expo-constants";

declare global {
  /** Set by the end-to-end tests before the page loads, so that one export serves any port. */
  var MURADA_API_URL: string | undefined;
}

/** On a phone `localhost` is the phone, so the API is assumed to run on the bundler's host. */
export const getDevelopmentApiUrl = (): string => {
  const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
  const host = bundlerHost ?? globalThis.location?.hostname ?? "localhost";
  const port = process.env.EXPO_PUBLIC_API_PORT ?? "8000";
  return globalThis.MURADA_API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${port}`;
};
