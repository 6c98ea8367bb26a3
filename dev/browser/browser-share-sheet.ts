import axios from "axios";
import type { ShareSheet } from "@/services/share-sheet/types";
import { copyLink } from "@/shared/ui/share-menu/share-menu";

const downloadBlob = (name: string, blob: Blob) => {
  const anchor = document.createElement("a");
  anchor.href = URL.createObjectURL(blob);
  anchor.download = name;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
};

export const browserShareSheet: ShareSheet = {
  shareLink: async (link) => {
    if (!navigator.share) return copyLink(link.url);
    // navigator.share rejects when the user closes the sheet.
    await navigator.share(link).catch(() => undefined);
  },
  shareFile: async ({ name, mimeType, content }) =>
    downloadBlob(name, new Blob([content], { type: mimeType })),

  shareRemoteFile: async ({ url, headers, cachePath }) => {
    const { data } = await axios.get<Blob>(url, { headers, responseType: "blob" });
    downloadBlob(cachePath.split("/").at(-1) ?? cachePath, data);
  },
};
