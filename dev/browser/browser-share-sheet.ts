import type { ShareSheet } from "@/services/share-sheet/types";
import { copyLink } from "@/shared/ui/share-menu/share-menu";

export const browserShareSheet: ShareSheet = {
  shareLink: async (link) => {
    if (!navigator.share) return copyLink(link.url);
    // navigator.share rejects when the user closes the sheet.
    await navigator.share(link).catch(() => undefined);
  },
  shareFile: async ({ name, mimeType, content }) => {
    const anchor = document.createElement("a");
    anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    anchor.download = name;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
  },
};
