import { getApiUrl } from "@/lib/api/api-url";
import type { RouteSummary } from "@/lib/api/generated/types.gen";
import { showShareMenu } from "@/shared/ui/share-menu/share-menu";

/** Nobody else can open the link of a private or unsent route. */
export const getCanShare = (route: RouteSummary): boolean =>
  route.published_at !== null && route.visibility !== "private";

export const shareRoute = ({ id, title }: RouteSummary): Promise<void> =>
  showShareMenu({ title, url: getApiUrl(`/r/${id}`) });
