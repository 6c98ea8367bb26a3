import { getApiUrl } from "@/lib/api/api-url";
import { getMe } from "@/lib/api/generated/sdk.gen";
import type { ExportOwnDataData } from "@/lib/api/generated/types.gen";
import { getSession } from "@/lib/auth/session-store";
import { getUserFilePath } from "@/lib/auth/user-data";
import { getServices } from "@/services/provider";

const EXPORT_PATH: ExportOwnDataData["url"] = "/me/export";

/** Streams the user's archive to a file, which can exceed the app's memory, and shares it. */
export const shareDataExport = async (): Promise<void> => {
  // The download bypasses the API client, so this request refreshes an expired access token.
  const { data: me } = await getMe();
  await getServices().shareSheet.shareRemoteFile({
    url: getApiUrl(EXPORT_PATH),
    headers: { Authorization: `Bearer ${getSession()?.access}` },
    cachePath: getUserFilePath(me.id, "murada.zip"),
    mimeType: "application/zip",
  });
};
