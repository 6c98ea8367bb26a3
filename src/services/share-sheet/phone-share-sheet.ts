import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import type { ShareSheet } from "@/services/share-sheet/types";

export const phoneShareSheet: ShareSheet = {
  shareLink: async ({ title, url }) => {
    // Android ignores `url`, so the link goes in `message`.
    await Share.share(
      Platform.OS === "ios" ? { message: title, url } : { title, message: `${title}\n${url}` },
    );
  },
  shareFile: async ({ name, mimeType, content }) => {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  shareRemoteFile: async ({ url, headers, cachePath, mimeType }) => {
    const file = new File(Paths.cache, cachePath);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },
};
