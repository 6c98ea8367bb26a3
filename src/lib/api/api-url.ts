import { getServices } from "@/services/provider";

/** Resolves `path` against the API's address. */
export const getApiUrl = (path = ""): string => {
  const { apiUrl } = getServices();
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built.");
  return apiUrl.replace(/\/+$/, "") + path;
};
