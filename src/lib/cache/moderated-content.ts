import { invalidateOperations } from "@/lib/cache/update-cache";

/** Reloads whatever can show an item that reports or a moderator have hidden or restored. */
export const invalidateModeratedContent = (): void =>
  invalidateOperations(
    "getMural",
    "getProfile",
    "getRoute",
    "listComments",
    "listFeed",
    "listMuralPins",
    "listMurals",
    "listProfileMurals",
    "listProfileRoutes",
    "listReportedItems",
    "listRoutes",
    "listUsers",
  );
