import { getServices } from "@/services/provider";

/**
 * Deletes a file that expo-image-picker or expo-image-manipulator wrote. Both write to the cache
 * directory, outside the photo cache's limit, and neither deletes its files.
 */
export const removeTemporaryImage = async (uri: string): Promise<void> => {
  const [, path] = /\/(Image(?:Picker|Manipulator)\/[^/]+)$/.exec(uri) ?? [];
  if (!path) return;
  // After a failure, the system deletes the file when it needs the space.
  await getServices()
    .cacheFiles.remove(path)
    .catch(() => undefined);
};
